export { BankAccountScreen as default } from '../../../features/destinations/BankAccountScreen';
