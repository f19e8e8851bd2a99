import type { TokenStore } from '../../src/services/device/tokenStore';

const STORAGE_KEY = 'wardtally.refreshToken';

export const localStorageTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(STORAGE_KEY),
  writeToken: async token => localStorage.setItem(STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(STORAGE_KEY),
};
