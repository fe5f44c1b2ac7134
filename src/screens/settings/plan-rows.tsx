export const PlanRow = (): null => null;
export const AnalyticsRow = (): null => null;
