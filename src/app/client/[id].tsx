export { ProfileScreen as default } from '../../screens/clients/profile-screen';
