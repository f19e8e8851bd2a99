import { randomUUID } from 'expo-crypto';
import { getServerUrl } from '../../src/config/server';
import { createHttpApiClient } from '../../src/services/api';
import type { AppServices } from '../../src/services/appServices';
import { createNetInfoConnectivity } from '../../src/services/device/native/netInfoConnectivity';
import { openSqliteDatabase } from '../../src/services/device/native/openSqliteDatabase';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { localStorageTokenStore } from './localStorageTokenStore';
import { browserScanServices } from './browserScanServices';
import { browserNotificationServices } from './browserNotificationServices';
import { browserFileServices } from './browserFileServices';
import { browserPasskeyServices } from './browserPasskeyServices';

export function createBrowserServices(): AppServices {
  return {
    apiClient: createHttpApiClient(getServerUrl()),
    connectivity: createNetInfoConnectivity(),
    tokenStore: localStorageTokenStore,
    openDatabase: openSqliteDatabase,
    createId: randomUUID,
    DateTimePicker: BrowserDateTimePicker,
    ...browserScanServices,
    ...browserNotificationServices,
    ...browserFileServices,
    ...browserPasskeyServices,
  };
}
