export { BankAccountsScreen as default } from '../../../features/destinations/BankAccountsScreen';
