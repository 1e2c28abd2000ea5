export { SendScreen as default } from '../../features/payouts/forms/SendScreen';
