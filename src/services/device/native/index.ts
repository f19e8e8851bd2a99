import { randomUUID } from 'expo-crypto';
import { getServerUrl } from '../../../config/server';
import { createHttpApiClient } from '../../api';
import type { AppServices } from '../../appServices';
import { keychainTokenStore } from './keychainTokenStore';
import NativeDateTimePicker from './NativeDateTimePicker';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { openSqliteDatabase } from './openSqliteDatabase';
import { nativeScanServices } from './nativeScanServices';
import { nativeNotificationServices } from './nativeNotificationServices';
import { nativeFileServices } from './nativeFileServices';
import { nativePasskeyServices } from './nativePasskeyServices';

export function createNativeServices(): AppServices {
  return {
    apiClient: createHttpApiClient(getServerUrl()),
    connectivity: createNetInfoConnectivity(),
    tokenStore: keychainTokenStore,
    openDatabase: openSqliteDatabase,
    createId: randomUUID,
    DateTimePicker: NativeDateTimePicker,
    ...nativeScanServices,
    ...nativeNotificationServices,
    ...nativeFileServices,
    ...nativePasskeyServices,
  };
}
