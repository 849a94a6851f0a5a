export const menus = [
  `create table menus (
    id uuid primary key,
    store_id uuid not null references stores,
    name text not null,
    days integer[] not null check (days <@ '{0,1,2,3,4,5,6}'),
    "start" time not null,
    "end" time not null,
    active boolean not null default true,
    version integer not null default 1
  )`,
  `create index menus_by_store on menus (store_id)`,

  `create table option_groups (
    id uuid primary key,
    store_id uuid not null references stores,
    name text not null,
    min integer not null check (min >= 0),
    max integer not null check (max >= min and max > 0),
    version integer not null default 1
  )`,
  `create index option_groups_by_store on option_groups (store_id)`,

  `create table items (
    id uuid primary key,
    store_id uuid not null references stores,
    name text not null,
    price_cents integer not null check (price_cents >= 0),
    description text not null default '',
    photo_url text,
    category text not null default '',
    position integer not null default 0,
    prep_min integer not null default 2 check (prep_min >= 0),
    tax_exempt boolean not null default false,
    sold_out_date date,
    menu_ids uuid[] not null default '{}',
    option_group_ids uuid[] not null default '{}',
    version integer not null default 1
  )`,
  `create index items_by_store on items (store_id, position, id)`,

  `create table item_options (
    id uuid primary key,
    store_id uuid not null references stores,
    item_id uuid references items on delete cascade,
    group_id uuid references option_groups on delete cascade,
    name text not null,
    price_delta_cents integer not null,
    position integer not null,
    sold_out_date date,
    check (num_nonnulls(item_id, group_id) = 1)
  )`,
  `create index item_options_by_store on item_options (store_id)`,
  `create index item_options_by_item on item_options (item_id) where item_id is not null`,
  `create index item_options_by_group on item_options (group_id) where group_id is not null`,
];
