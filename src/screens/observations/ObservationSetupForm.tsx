import { OBSERVATION_EXPIRY_DAYS } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import DiscardDialog from '../../components/DiscardDialog';
import ErrorNotice from '../../components/ErrorNotice';
import ListRow from '../../components/ListRow';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import SelectField from '../../components/SelectField';
import {
  useObservationSetup,
  type ObservationSetupOptions,
} from '../../hooks/observations/useObservationSetup';
import FailedItemNotice from '../settings/FailedItemNotice';

export default function ObservationSetupForm(
  options: ObservationSetupOptions,
): ReactElement {
  const setup = useObservationSetup(options);
  const { sendRequest, isSupervisorUnlisted, failedItem, discardGuard } = setup;
  return (
    <>
      <ScrollBody>
        {failedItem && (
          <FailedItemNotice
            item={failedItem}
            onResolved={() => discardGuard.leaveScreen()}
          />
        )}
        <SelectField label="Activity" {...setup.epaField} />
        <SelectField
          label="Supervisor"
          hint={
            isSupervisorUnlisted
              ? 'A request can only be sent to someone on the faculty list.'
              : undefined
          }
          {...setup.supervisorField}
        />
        <Section title="Two ways to get a rating">
          <Card>
            <ListRow
              icon="cellphone"
              title="Now, on this phone"
              subtitle="Hand it over. Your supervisor sees only the rating form."
            />
            <ListRow
              icon="email-outline"
              title="Later, by request"
              subtitle={`They get a link by email that needs no sign-in and lasts ${OBSERVATION_EXPIRY_DAYS} days.`}
            />
          </Card>
        </Section>
      </ScrollBody>
      <ScreenFooter>
        <ErrorNotice error={sendRequest.error} />
        <ButtonRow>
          <Button
            label="Send request"
            variant="secondary"
            isDisabled={isSupervisorUnlisted}
            isLoading={sendRequest.isPending}
            onPress={sendRequest.run}
          />
          <Button
            label="Hand over phone"
            isDisabled={sendRequest.isPending}
            onPress={setup.startHandOver}
          />
        </ButtonRow>
      </ScreenFooter>
      <DiscardDialog {...discardGuard.dialogProps} />
    </>
  );
}
