export { BarbersScreen as default } from '../../screens/settings/barbers-screen';
