export { UnmarkedScreen as default } from '../screens/metrics/unmarked-screen';
