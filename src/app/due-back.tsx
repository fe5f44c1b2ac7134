export { DueBackScreen as default } from '../screens/due-back/due-back-screen';
