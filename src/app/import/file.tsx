export { FileScreen as default } from '../../screens/import/file-screen';
