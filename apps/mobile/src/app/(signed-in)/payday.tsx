export { PaydayScreen as default } from '../../features/payday/PaydayScreen';
