export const chat = [
  // Only orders that someone wrote about have a row.
  `create table threads (
    order_id uuid primary key references orders,
    store_id uuid not null references stores,
    message_count integer not null default 0,
    read_up_to integer not null default 0 check (read_up_to between 0 and message_count),
    closed_at timestamptz
  )`,
  `create index threads_open on threads (store_id) where closed_at is null`,

  `create table messages (
    order_id uuid not null references threads,
    id uuid not null,
    position integer not null,
    sender text not null check (sender in ('vendor', 'customer')),
    sender_user_id uuid references users on delete set null,
    -- 500 as typed. Hiding a phone number can lengthen it.
    body text not null check (char_length(body) between 1 and 1100),
    sent_at timestamptz not null,
    primary key (order_id, id),
    unique (order_id, position),
    constraint customer_is_no_user check (sender = 'vendor' or sender_user_id is null)
  )`,

  `create table call_codes (
    code text primary key,
    order_id uuid not null references orders,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null,
    call_sid text
  )`,
  `create unique index one_unused_call_code on call_codes (order_id, user_id) where call_sid is null`,

  // Wrong codes, by a keyed hash of the caller's number.
  `create table call_misses (caller text not null, at timestamptz not null)`,
];
