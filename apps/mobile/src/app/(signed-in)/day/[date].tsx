export { DayScreen as default } from '../../../features/shifts/DayScreen';
