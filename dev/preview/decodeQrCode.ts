import jsQR from 'jsqr';

/** Decodes the centre of `image`, cropped by `zoom`. */
export function decodeQrCode(
  image: CanvasImageSource,
  size: { width: number; height: number },
  zoom = 1,
): string | undefined {
  const width = Math.floor(size.width / zoom);
  const height = Math.floor(size.height / zoom);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context || width === 0) {
    return undefined;
  }
  context.drawImage(
    image,
    (width - size.width) / 2,
    (height - size.height) / 2,
  );
  const { data } = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}
