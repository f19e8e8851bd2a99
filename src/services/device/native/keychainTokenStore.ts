import * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../tokenStore';

const SERVICE = 'org.wardtally.app.session';

export const keychainTokenStore: TokenStore = {
  async readToken() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    const result = await Keychain.setGenericPassword('refreshToken', token, {
      service: SERVICE,
      // Readable while the phone is locked, so that a running sync can finish.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${SERVICE}`);
    }
  },

  async clearToken() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
