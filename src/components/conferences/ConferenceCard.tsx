import { memo, type ReactElement } from 'react';
import { colors } from '../../config/theme';
import Card from '../Card';
import Icon from '../Icon';
import ConferenceSummary, {
  type ConferenceSummaryProps,
} from './ConferenceSummary';

interface ConferenceCardProps extends ConferenceSummaryProps {
  onOpen(conferenceId: string): void;
}

function ConferenceCard({
  onOpen,
  ...summaryProps
}: ConferenceCardProps): ReactElement {
  return (
    <Card onPress={() => onOpen(summaryProps.conference.id)}>
      <ConferenceSummary {...summaryProps}>
        <Icon name="chevron-right" color={colors.muted} />
      </ConferenceSummary>
    </Card>
  );
}

export default memo(ConferenceCard);
