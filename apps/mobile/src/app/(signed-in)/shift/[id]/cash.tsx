export { EditCashScreen as default } from '../../../../features/shifts/forms/EditCashScreen';
