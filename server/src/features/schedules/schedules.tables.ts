export interface SchedulesTables {}
