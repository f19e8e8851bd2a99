import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useHours } from '../../hooks/hours/useHours';
import { useRouteParams } from '../../hooks/useAppNavigation';
import HourEntryForm from './HourEntryForm';

export default function HourEntryScreen(): ReactElement {
  const params = useRouteParams<'HourEntry'>();
  const hours = useHours();
  return (
    <Screen title={'entryId' in params ? 'Edit hours' : 'Add hours'}>
      {hours.loadState.hasData && hours.catalog ? (
        <HourEntryForm params={params} hours={hours} catalog={hours.catalog} />
      ) : (
        <LoadFallback loadState={hours.loadState} />
      )}
    </Screen>
  );
}
