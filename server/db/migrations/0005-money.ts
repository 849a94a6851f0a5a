const ACCOUNTS = `('customers', 'owed', 'fees', 'in_transit', 'paid')`;

export const money = [
  `create table bank_accounts (
    store_id uuid primary key references stores,
    holder text not null,
    bank_name text not null,
    account_last4 text not null check (char_length(account_last4) <= 4),
    currency text not null,
    identity_check text not null
      check (identity_check in ('needed', 'pending', 'verified', 'due', 'rejected')),
    verified boolean not null generated always as (identity_check in ('verified', 'due')) stored,
    failure_code text,
    account_ref text not null unique,
    token_ref text not null,
    fingerprint text,
    saved_by_sign_in timestamptz not null,
    checked_at timestamptz not null
  )`,

  // Saves take turns across processes, without a transaction being open while Stripe is called.
  `create table bank_saves (
    store_id uuid primary key references stores,
    until timestamptz not null
  )`,

  `create table refunds (
    order_id uuid not null references orders,
    idempotency_key text not null,
    order_version integer not null,
    amount_cents integer not null check (amount_cents > 0),
    reason text not null,
    primary key (order_id, idempotency_key)
  )`,

  // Weeks before open_from take no more entries. Those before unpaid_from are in a payout.
  `create table books (
    store_id uuid primary key references stores,
    open_from date not null check (extract(isodow from open_from) = 1),
    unpaid_from date not null check (unpaid_from <= open_from)
  )`,
  `create index books_by_open_week on books (open_from)`,

  `create table payouts (
    id uuid primary key,
    store_id uuid not null references stores,
    period_start date not null check (extract(isodow from period_start) = 1),
    period_end date not null generated always as (period_start + 6) stored,
    covers_from date not null check (covers_from <= period_start),
    currency text not null,
    gross_cents bigint not null,
    fee_cents bigint not null,
    net_cents bigint not null generated always as (gross_cents - fee_cents) stored
      check (net_cents > 0),
    carried_cents bigint not null check (carried_cents <= 0),
    state text not null default 'scheduled' check (state in ('scheduled', 'paid', 'failed')),
    account_last4 text,
    sent_at timestamptz,
    paid_at timestamptz check ((paid_at is not null) = (state = 'paid')),
    failed_at timestamptz check ((failed_at is not null) = (state = 'failed')),
    failure_code text,
    created_at timestamptz not null,

    attempt integer not null default 1,
    transfer_ref text unique,
    bank_ref text,
    payout_ref text unique,
    check_at timestamptz check (check_at is not null or state = 'paid'),
    constraint one_payout_a_week unique (store_id, period_start)
  )`,
  `create index payouts_to_check on payouts (check_at) where check_at is not null`,
  `create function keep_payout_amounts() returns trigger language plpgsql as $$
  begin
    raise exception 'The period and amounts of a payout never change';
  end $$`,
  `create trigger payout_amounts_are_fixed
    before delete or update of store_id, period_start, covers_from, currency, gross_cents,
      fee_cents, carried_cents
    on payouts for each row execute function keep_payout_amounts()`,

  // A row is both sides of an entry, so half of one cannot be stored.
  `create table ledger_entries (
    id bigint primary key generated always as identity,
    store_id uuid not null,
    kind text not null,
    debit text,
    credit text,
    cents bigint not null check (cents > 0),
    at timestamptz not null,
    day date,
    week date,
    order_id uuid,
    order_version integer,
    payout_id uuid references payouts,
    constraint entry_is_balanced check (debit is not null and credit is not null
      and debit <> credit and debit in ${ACCOUNTS} and credit in ${ACCOUNTS}),
    constraint entry_has_a_cause check (
      (num_nulls(day, week, order_id, order_version), num_nulls(payout_id)) in ((0, 1), (4, 0)))
  )`,
  `create index ledger_by_week on ledger_entries (store_id, week)`,
  `create function keep_ledger() returns trigger language plpgsql as $$
  begin
    raise exception 'The ledger is append-only';
  end $$`,
  `create trigger ledger_is_append_only before update or delete or truncate on ledger_entries
    for each statement execute function keep_ledger()`,
];
