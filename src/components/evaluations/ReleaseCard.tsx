import { AUTHORS_PER_RELEASE, type EvaluationRelease } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { colors } from '../../config/theme';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';

interface ReleaseCardProps {
  release: EvaluationRelease;
  onOpen?(release: EvaluationRelease): void;
}

function ReleaseCard({ release, onOpen }: ReleaseCardProps): ReactElement {
  return (
    <Card onPress={onOpen && (() => onOpen(release))}>
      <ListRow
        icon="account-group-outline"
        title={`${release.subjectName}, set ${release.sequence}`}
        subtitle={`${release.formName} · ${AUTHORS_PER_RELEASE} trainees`}
      >
        {onOpen && <Icon name="chevron-right" color={colors.muted} />}
      </ListRow>
    </Card>
  );
}

export default memo(ReleaseCard);
