export const stores = [
  // Hours are read with the store on every order, so they are part of its row.
  `create table stores (
    id uuid primary key,
    owner_id uuid not null references users,
    name text not null check (char_length(name) between 1 and 60),
    address text not null default '',
    lat double precision check (lat between -90 and 90),
    lng double precision check (lng between -180 and 180),
    phone text not null default '',
    photo_url text,
    tags text[] not null default '{}',
    state text not null default 'draft'
      check (state in ('draft', 'live', 'paused', 'suspended', 'closed')),
    timezone text not null,
    country text not null check (country ~ '^[A-Z]{2}$'),
    currency text not null check (currency ~ '^[A-Z]{3}$'),
    hours jsonb not null default '[]'
      check (not jsonb_path_exists(hours, '$[*] ? (@.weekday < 0 || @.weekday > 6)')),
    special_hours jsonb not null default '[]',
    last_orders_min integer not null default 0 check (last_orders_min >= 0),
    tax jsonb not null default '{"percent": "0", "included": false}',
    auto_decline_min integer not null default 5 check (auto_decline_min between 2 and 10),
    prep_buffer_min integer not null default 2 check (prep_buffer_min >= 0),
    auto_accept boolean not null default false,
    max_open_orders integer check (max_open_orders > 0),
    kitchen_slots integer not null default 3 check (kitchen_slots > 0),
    staff_may_sell_out boolean not null default false,
    pause_when_unattended boolean not null default true,
    paused_until timestamptz,
    pause_reason text check (pause_reason in ('manual', 'unattended')),
    version integer not null default 1,
    created_at timestamptz not null,
    check ((lat is null) = (lng is null)),
    unique (id, currency)
  )`,
  `create index stores_resuming on stores (paused_until) where paused_until is not null`,

  // A removed member keeps their row: it is how 403 is told from 404.
  `create table memberships (
    store_id uuid not null references stores,
    user_id uuid not null references users,
    role text not null check (role in ('owner', 'staff')),
    created_at timestamptz not null,
    removed_at timestamptz check (removed_at is null or role = 'staff'),
    owner_of uuid unique generated always as (case role when 'owner' then store_id end) stored,
    primary key (store_id, user_id),
    unique (owner_of, user_id)
  )`,
  `create index memberships_by_user on memberships (user_id)`,
  // With owner_of being unique, this makes exactly one owner.
  `alter table stores add constraint store_has_its_owner foreign key (id, owner_id)
    references memberships (owner_of, user_id) deferrable initially deferred`,
];
