import type { ReactElement } from 'react';
import Screen from '../../components/Screen';
import ConferenceForm from './ConferenceForm';

export default function NewConferenceScreen(): ReactElement {
  return (
    <Screen title="New conference">
      <ConferenceForm />
    </Screen>
  );
}
