import { getShiftLockReason } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Notice from '../../components/Notice';
import ShiftCard from '../../components/schedules/ShiftCard';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import EditShiftForm from './EditShiftForm';

export default function EditShiftScreen(): ReactElement {
  const { shift } = useRouteParams<'EditShift'>();
  const catalog = useCatalog();
  const lockReason = getShiftLockReason(shift.status);
  if (!lockReason) {
    return (
      <Screen title="Edit shift">
        <EditShiftForm shift={shift} />
      </Screen>
    );
  }
  return (
    <Screen title="Shift">
      <ScrollBody>
        <ShiftCard shift={shift} catalog={catalog.data} />
        <Notice tone="planned" icon="lock-outline" message={lockReason} />
      </ScrollBody>
    </Screen>
  );
}
