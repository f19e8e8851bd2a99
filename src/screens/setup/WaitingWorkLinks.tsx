import { formatCount, type FormerAssignee } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { colors } from '../../config/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export default function WaitingWorkLinks({
  assignees,
}: {
  assignees: readonly FormerAssignee[];
}): ReactElement[] {
  const navigation = useAppNavigation();
  return assignees.map(({ waitingCount, ...assignee }) => (
    <Card
      key={assignee.id}
      onPress={() => navigation.navigate('WaitingWork', { assignee })}
    >
      <ListRow
        icon="account-arrow-right-outline"
        tone="pending"
        title={`Redirect ${formatCount(waitingCount, 'item')}`}
        subtitle={`Waiting on ${assignee.fullName}`}
      >
        <Icon name="chevron-right" color={colors.muted} />
      </ListRow>
    </Card>
  ));
}
