export type ConferencesRoutes = {};
