export { NewBankAccountScreen as default } from '../../../features/destinations/NewBankAccountScreen';
