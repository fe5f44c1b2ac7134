export { TimeOffScreen as default } from '../../screens/settings/time-off-screen';
