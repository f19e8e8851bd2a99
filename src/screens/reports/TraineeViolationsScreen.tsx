import type { ReactElement } from 'react';
import FindingRow from '../../components/reports/FindingRow';
import Screen from '../../components/Screen';
import { useRouteParams } from '../../hooks/useAppNavigation';
import ReviewListBody from './ReviewListBody';

export default function TraineeViolationsScreen(): ReactElement {
  const params = useRouteParams<'TraineeViolations'>();
  return (
    <Screen title="Violations">
      <ReviewListBody
        params={params}
        selectItems={({ violations, cautions }) =>
          [...violations, ...cautions].sort((first, second) =>
            second.periodEnd.localeCompare(first.periodEnd),
          )
        }
        getKey={({ rule, entryIds }) => `${rule}:${entryIds[0]}`}
        renderItem={finding => <FindingRow finding={finding} />}
        emptyState={{
          icon: 'shield-outline',
          title: 'No violations or cautions',
          message:
            'Only logged hours are checked. Go back to choose a longer period.',
        }}
      />
    </Screen>
  );
}
