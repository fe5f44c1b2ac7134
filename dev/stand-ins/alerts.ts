import type { Alerts } from '../../src/ports/alerts';

export const alerts: Alerts = {};
