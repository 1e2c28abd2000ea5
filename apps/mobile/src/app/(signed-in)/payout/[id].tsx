export { PayoutScreen as default } from '../../../features/payouts/PayoutScreen';
