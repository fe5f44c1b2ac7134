export { SendScreen as default } from '../screens/send/send-screen';
