export { DaySheetScreen as default } from '../screens/day-sheet/day-sheet-screen';
