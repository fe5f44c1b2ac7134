export { HoursScreen as default } from '../../screens/settings/hours-screen';
