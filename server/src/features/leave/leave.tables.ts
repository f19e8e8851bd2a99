export interface LeaveTables {
  leave_days: { userId: string; date: string };
}
