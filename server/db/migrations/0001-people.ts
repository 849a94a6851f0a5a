export const people = [
  `create table users (
    id uuid primary key,
    auth_subject text not null unique,
    display_name text not null,
    email text not null,
    created_at timestamptz not null
  )`,

  `create table ordering_keys (
    id uuid primary key,
    name text not null,
    sha256 text not null unique,
    created_at timestamptz not null,
    revoked_at timestamptz
  )`,
];
