import type { HoursRoutes } from './hours';
import type { ProceduresRoutes } from './procedures';
import type { EvaluationsRoutes } from './evaluations';
import type { ObservationsRoutes } from './observations';
import type { ConferencesRoutes } from './conferences';
import type { SchedulesRoutes } from './schedules';
import type { SetupRoutes } from './setup';
import type { ReportsRoutes } from './reports';

type CoreRoutes = {
  Home: undefined;
  Settings: undefined;
};

export type RouteParams = CoreRoutes &
  HoursRoutes &
  ProceduresRoutes &
  EvaluationsRoutes &
  ObservationsRoutes &
  ConferencesRoutes &
  SchedulesRoutes &
  SetupRoutes &
  ReportsRoutes;

export type ScreenName = keyof RouteParams;

/** A screen together with its params. */
export type RouteTarget = {
  [Name in ScreenName]: { name: Name; params: RouteParams[Name] };
}[ScreenName];
