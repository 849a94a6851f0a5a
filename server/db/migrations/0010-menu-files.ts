export const menuFiles = [
  `create table menu_files (
    id uuid primary key,
    store_id uuid not null references stores,
    bytes bytea not null,
    uploaded_at timestamptz not null
  )`,
  `create index menu_files_by_store on menu_files (store_id)`,
];
