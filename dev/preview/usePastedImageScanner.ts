import { useEffect, useEffectEvent } from 'react';
import { decodeQrCode } from './decodeQrCode';

/** Decodes a pasted screenshot. One without a code is read as an empty payload. */
export function usePastedImageScanner(
  onCodeRead: (payload: string) => void,
): void {
  const scanClipboard = useEffectEvent(async (event: ClipboardEvent) => {
    const file = event.clipboardData?.files[0];
    if (file?.type.startsWith('image/')) {
      const image = await createImageBitmap(file);
      onCodeRead(decodeQrCode(image, image) ?? '');
    }
  });

  useEffect(() => {
    const handlePaste = (event: ClipboardEvent): Promise<void> =>
      scanClipboard(event);
    document.addEventListener('paste', handlePaste);
    return () => document.removeEventListener('paste', handlePaste);
  }, []);
}
