import type { ReactElement } from 'react';
import { colors } from '../../config/theme';
import type { ReviewSectionLink } from '../../types/reports';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';

interface ReviewSectionCardProps {
  section: ReviewSectionLink;
  onPress(): void;
}

export default function ReviewSectionCard({
  section: { icon, title, summary, isProblem },
  onPress,
}: ReviewSectionCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={icon}
        tone={isProblem ? 'problem' : 'brand'}
        title={title}
        subtitle={summary}
      >
        <Icon name="chevron-right" color={colors.muted} />
      </ListRow>
    </Card>
  );
}
