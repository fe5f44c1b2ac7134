export { AlertsScreen as default } from '../../screens/settings/alerts-screen';
