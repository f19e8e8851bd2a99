export interface ObservationsTables {}
