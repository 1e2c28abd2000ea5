export { TaxScreen as default } from '../../../features/tax/TaxScreen';
