// This module is directly in server/src, so the relative paths also hold from
// the bundles in server/dist and server/build.
import { fileURLToPath } from 'node:url';

export const FONT_PATHS = {
  regular: fileURLToPath(
    new URL('../../assets/fonts/Inter-Medium.ttf', import.meta.url),
  ),
  bold: fileURLToPath(
    new URL('../../assets/fonts/Inter-Bold.ttf', import.meta.url),
  ),
};
