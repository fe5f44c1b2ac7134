export { TemplatesScreen as default } from '../../screens/templates/templates-screen';
