import type { PasskeyServices } from '../../src/services/device/passkeyServices';

export const browserPasskeyServices: PasskeyServices = {};
