import type { Passkey } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import SectionLoadStatus from '../../components/SectionLoadStatus';
import { usePasskeys } from '../../hooks/auth/usePasskeys';
import { formatDateWithYear } from '../../services/format';

function describePasskey({ createdAt, lastUsedAt }: Passkey): string {
  const usage = lastUsedAt
    ? `Last used ${formatDateWithYear(lastUsedAt)}`
    : 'Not used yet';
  return `Added ${formatDateWithYear(createdAt)}\n${usage}`;
}

export default function PasskeysSection(): ReactElement {
  const { query, isSupported, addPasskey, revocation } = usePasskeys();
  const passkeys = query.data?.items;
  return (
    <Section title="Passkeys">
      <SectionLoadStatus loadState={query} itemsLabel="passkeys" />
      {passkeys?.length === 0 && (
        <Card>
          <ListRow
            icon="key-outline"
            tone="neutral"
            title="No passkeys yet"
            subtitle={
              isSupported
                ? 'Add one to sign in with your face, fingerprint or screen lock.'
                : 'This phone does not support passkeys.'
            }
          />
        </Card>
      )}
      {passkeys?.map(passkey => (
        <Card key={passkey.id} testID="passkey">
          <ListRow
            icon="key-outline"
            title={passkey.deviceName}
            subtitle={describePasskey(passkey)}
          >
            <IconButton
              icon="trash-can-outline"
              label={`Remove passkey: ${passkey.deviceName}`}
              onPress={() => revocation.openDialog(passkey)}
            />
          </ListRow>
        </Card>
      ))}
      <ErrorNotice error={addPasskey.error} />
      {passkeys && isSupported && (
        <Button
          label="Add a passkey"
          icon="key-plus"
          variant="secondary"
          isLoading={addPasskey.isPending}
          onPress={addPasskey.run}
        />
      )}
      <ConfirmDialog
        {...revocation.dialogProps}
        icon="key-remove"
        title="Remove this passkey?"
        message={`The passkey added on ${revocation.target?.deviceName} will no longer sign you in. You can still use a passcode.`}
        confirmLabel="Remove"
        isDestructive
      >
        <ErrorNotice error={revocation.error} />
      </ConfirmDialog>
    </Section>
  );
}
