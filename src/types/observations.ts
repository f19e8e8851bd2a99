export type ObservationsRoutes = {};
