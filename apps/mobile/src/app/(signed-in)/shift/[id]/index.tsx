export { ShiftScreen as default } from '../../../../features/shifts/detail/ShiftScreen';
