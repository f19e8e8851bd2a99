export type EvaluationsRoutes = {};
