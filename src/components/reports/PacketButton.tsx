import type { FileFormat } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../Button';

interface PacketButtonProps {
  pendingFormat: FileFormat | undefined;
  isDisabled?: boolean;
  onPress(): void;
}

export default function PacketButton({
  pendingFormat,
  ...buttonProps
}: PacketButtonProps): ReactElement {
  return (
    <Button
      label="Review packet (PDF)"
      icon="file-pdf-box"
      isLoading={pendingFormat === 'pdf'}
      {...buttonProps}
    />
  );
}
