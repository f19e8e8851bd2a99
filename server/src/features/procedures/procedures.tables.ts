export interface ProceduresTables {}
