export { EarlyAccessScreen as default } from '../../features/payouts/forms/EarlyAccessScreen';
