import type { ReactElement } from 'react';
import MessageBody from '../../components/MessageBody';
import Screen from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession } from '../../hooks/useSession';

/** Keeps the summary, which charts earlier ratings, from the supervisor. */
export default function HandBackStep({
  observationId,
}: {
  observationId: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useSession();
  return (
    <Screen title="Rating saved" hasMenu={false} leftButton={false}>
      <MessageBody
        icon="check-circle-outline"
        title="Thank you"
        message={`Please hand the phone back to ${user.fullName}.`}
        // Not in a footer, where a double tap on "Submit rating" would hit it.
        action={{
          label: 'I have my phone back',
          onPress: () =>
            navigation.replace('ObservationDetail', { observationId }),
        }}
      />
    </Screen>
  );
}
