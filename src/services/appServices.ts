import type { ComponentType } from 'react';
import type { ApiClient } from './api';
import type { Connectivity } from './device/connectivity';
import type { DateTimePickerProps } from './device/dateTimePicker';
import type { SqliteConnection } from './device/sqlite';
import type { TokenStore } from './device/tokenStore';

/** Everything outside JavaScript that the app uses. The entry point supplies it. */
export interface AppServices {
  apiClient: ApiClient;
  connectivity: Connectivity;
  tokenStore: TokenStore;
  openDatabase(): Promise<SqliteConnection>;
  createId(): string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
