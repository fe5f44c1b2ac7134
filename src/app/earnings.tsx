export { EarningsScreen as default } from '../screens/metrics/earnings-screen';
