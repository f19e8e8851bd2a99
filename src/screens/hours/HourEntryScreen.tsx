import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import MessageBody from '../../components/MessageBody';
import Screen from '../../components/Screen';
import { useHours } from '../../hooks/hours/useHours';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { listLocationOptions } from '../../services/catalog';
import HourEntryForm from './HourEntryForm';

export default function HourEntryScreen(): ReactElement {
  const params = useRouteParams<'HourEntry'>();
  const hours = useHours();
  const { catalog, loadState } = hours;

  function renderBody(): ReactElement {
    if (!loadState.hasData || !catalog) {
      return <LoadFallback loadState={loadState} />;
    }
    if ('date' in params && listLocationOptions(catalog).length === 0) {
      return (
        <MessageBody
          icon="map-marker-off-outline"
          title="No locations yet"
          message="Ask your coordinator to add the places where you work. Then you can log hours."
        />
      );
    }
    return <HourEntryForm params={params} hours={hours} catalog={catalog} />;
  }

  return (
    <Screen title={'entryId' in params ? 'Edit hours' : 'Add hours'}>
      {renderBody()}
    </Screen>
  );
}
