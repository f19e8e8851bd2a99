export type SchedulesRoutes = {};
