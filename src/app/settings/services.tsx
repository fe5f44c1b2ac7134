export { ServicesScreen as default } from '../../screens/settings/services-screen';
