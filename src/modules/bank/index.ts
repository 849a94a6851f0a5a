export { AccountOnFile } from './AccountOnFile';
export { useBankAccountQuery } from './bankApi';
export { BankForm } from './BankForm';
export { IdentityBanner } from './IdentityBanner';
