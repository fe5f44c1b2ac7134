import { appointmentSteps } from './appointments';
import { clientSteps } from './clients';
import { eventSteps } from './events';
import { importSteps } from './imports';
import { messageSteps } from './messages';
import { planSteps } from './plan';
import { querySteps } from './queries';
import { shopSteps } from './shop';
import { waitlistSteps } from './waitlist';

export const STEPS = [
  ...querySteps,
  ...appointmentSteps,
  ...messageSteps,
  ...waitlistSteps,
  ...importSteps,
  ...clientSteps,
  ...shopSteps,
  ...planSteps,
  ...eventSteps,
];
