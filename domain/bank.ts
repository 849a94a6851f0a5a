/** `due`: payouts still run, but will stop unless the owner answers new questions. */
export type IdentityCheck = 'needed' | 'pending' | 'verified' | 'due' | 'rejected';

/** What is known of a store's bank account. Its full numbers are with Stripe alone. */
export interface BankAccount {
  storeId: string;
  holder: string;
  bankName: string;
  accountLast4: string;
  currency: string;
  /** The owner's identity is checked, so Stripe pays out. */
  verified: boolean;
  identityCheck: IdentityCheck;
  /** Why the bank sent a payout back. Set until the details are saved again. */
  failureCode: string | null;
}

export const FRESH_SIGN_IN_MIN = 5;

/** What the owner must put right before money in this currency can be sent. */
export function payoutHold(account: BankAccount, currency: string) {
  if (account.failureCode) return 'bank';
  if (account.currency !== currency) return 'currency';
  return account.verified ? null : 'identity';
}

export const describeAccount = (account: Pick<BankAccount, 'bankName' | 'accountLast4'>) =>
  `${account.bankName} ending in ${account.accountLast4}`;
