export { PaydayScreen as default } from '../screens/metrics/payday-screen';
