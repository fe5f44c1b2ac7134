export { EditAppointmentScreen as default } from '../../screens/appointment/edit-screen';
