export { FreeTimesScreen as default } from '../screens/share/free-times-screen';
