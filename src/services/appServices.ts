import type { ComponentType } from 'react';
import type { ApiClient } from './api';
import type { Connectivity } from './device/connectivity';
import type { DateTimePickerProps } from './device/dateTimePicker';
import type { SqliteConnection } from './device/sqlite';
import type { TokenStore } from './device/tokenStore';
import type { ScanServices } from './device/scanServices';
import type { NotificationServices } from './device/notificationServices';
import type { FileServices } from './device/fileServices';
import type { PasskeyServices } from './device/passkeyServices';

/** Everything outside JavaScript that the app uses. The entry point supplies it. */
export interface AppServices
  extends ScanServices, NotificationServices, FileServices, PasskeyServices {
  apiClient: ApiClient;
  connectivity: Connectivity;
  tokenStore: TokenStore;
  openDatabase(): Promise<SqliteConnection>;
  createId(): string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
