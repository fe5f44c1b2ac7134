import type { Alerts } from '../ports/alerts';

export const alerts: Alerts = {};
