import type { SignedInDevice } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import SectionLoadStatus from '../../components/SectionLoadStatus';
import { useSignedInDevices } from '../../hooks/auth/useSignedInDevices';
import { formatDateWithYear, formatInstant } from '../../services/format';

function describeDevice(device: SignedInDevice): string {
  const activity = device.isCurrent
    ? 'This device'
    : `Active ${formatInstant(device.lastActiveAt)}`;
  return `${activity}\nSigned in ${formatDateWithYear(device.createdAt)}`;
}

export default function DevicesSection(): ReactElement {
  const { query, revocation } = useSignedInDevices();
  return (
    <Section title="Signed-in devices">
      <SectionLoadStatus loadState={query} itemsLabel="devices" />
      {query.data?.items.map(device => (
        <Card key={device.id} testID="signed-in-device">
          <ListRow
            icon={device.isCurrent ? 'cellphone-check' : 'cellphone'}
            tone={device.isCurrent ? 'done' : 'brand'}
            title={device.deviceName}
            subtitle={describeDevice(device)}
          >
            {!device.isCurrent && (
              <IconButton
                icon="logout"
                label={`Sign out device: ${device.deviceName}`}
                onPress={() => revocation.openDialog(device)}
              />
            )}
          </ListRow>
        </Card>
      ))}
      <ConfirmDialog
        {...revocation.dialogProps}
        icon="cellphone-remove"
        title={`Sign out ${revocation.target?.deviceName}?`}
        message="It loses access to your account at once. If the device is lost, remove its passkey too."
        confirmLabel="Sign out"
        isDestructive
      >
        <ErrorNotice error={revocation.error} />
      </ConfirmDialog>
    </Section>
  );
}
