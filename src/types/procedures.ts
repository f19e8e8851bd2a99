export type ProceduresRoutes = {};
