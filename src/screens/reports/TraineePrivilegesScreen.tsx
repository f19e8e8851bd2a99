import type { Privilege } from '@wardtally/domain';
import { useCallback, type ReactElement } from 'react';
import PrivilegeCard from '../../components/procedures/PrivilegeCard';
import Screen from '../../components/Screen';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import ReviewListBody from './ReviewListBody';

export default function TraineePrivilegesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const params = useRouteParams<'TraineePrivileges'>();
  const openEditor = useCallback(
    ({ procedureId }: Privilege) =>
      navigation.navigate('TraineeSupervision', { ...params, procedureId }),
    [navigation, params],
  );

  return (
    <Screen title="Privileges">
      <ReviewListBody
        params={params}
        caption="Counts are totals to date. Tap a procedure to set this trainee’s own supervision level."
        selectItems={review => review.privileges}
        getKey={({ procedureId, departmentId }) =>
          `${procedureId}:${departmentId}`
        }
        renderItem={privilege => (
          <PrivilegeCard
            privilege={privilege}
            showsDepartment
            onOpen={openEditor}
          />
        )}
        emptyState={{
          icon: 'shield-outline',
          title: 'No procedures set up yet',
          message: 'Add the program’s procedures, then set their targets.',
        }}
      />
    </Screen>
  );
}
