export { ContactsScreen as default } from '../../screens/import/contacts-screen';
