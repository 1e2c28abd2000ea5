export { AddressScreen as default } from '../../../features/tax/AddressScreen';
