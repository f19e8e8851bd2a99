import type { ReactElement } from 'react';
import Button from '../Button';

interface PacketButtonProps {
  isDisabled?: boolean;
  onPress(): void;
}

export default function PacketButton(
  buttonProps: PacketButtonProps,
): ReactElement {
  return (
    <Button
      label="Review packet (PDF)"
      icon="file-pdf-box"

      {...buttonProps}
    />
  );
}
