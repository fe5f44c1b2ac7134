export { NewAppointmentScreen as default } from '../../screens/appointment/new-screen';
