export type Alerts = object;
