import type { PasskeyServices } from '../passkeyServices';

export const nativePasskeyServices: PasskeyServices = {};
