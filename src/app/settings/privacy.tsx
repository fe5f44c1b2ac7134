export { PrivacyScreen as default } from '../../screens/backup/privacy-screen';
