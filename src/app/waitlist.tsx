export { WaitlistScreen as default } from '../screens/waitlist/waitlist-screen';
