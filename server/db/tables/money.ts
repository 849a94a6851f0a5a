export interface MoneyTables {
  bankAccounts: {
    storeId: string;
    holder: string;
    bankName: string;
    accountLast4: string;
    tokenRef: string;
    verified: boolean;
  };
}
