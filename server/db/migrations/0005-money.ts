export const money = [
  `create table bank_accounts (
    store_id uuid primary key references stores,
    holder text not null,
    bank_name text not null,
    account_last4 text not null check (char_length(account_last4) <= 4),
    token_ref text not null,
    verified boolean not null
  )`,
];
