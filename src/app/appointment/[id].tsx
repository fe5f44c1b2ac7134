export { DetailsScreen as default } from '../../screens/appointment/details-screen';
