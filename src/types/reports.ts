export type ReportsRoutes = {};
