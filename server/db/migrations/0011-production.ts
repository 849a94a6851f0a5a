export const production = [
  `alter table orders add column erased_at timestamptz`,
  `create index orders_to_erase on orders (ended_at) where ended_at is not null and erased_at is null`,

  // One row while a store is suspended.
  `create table suspensions (
    store_id uuid primary key references stores,
    was_draft boolean not null,
    at timestamptz not null
  )`,
];
