import type { HoursRoutes } from './hours';

type CoreRoutes = {
  Home: undefined;
  Settings: undefined;
};

export type RouteParams = CoreRoutes & HoursRoutes;

export type ScreenName = keyof RouteParams;

/** A screen together with its params. */
export type RouteTarget = {
  [Name in ScreenName]: { name: Name; params: RouteParams[Name] };
}[ScreenName];
