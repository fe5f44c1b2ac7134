export { MetricsScreen as default } from '../../screens/metrics/metrics-screen';
