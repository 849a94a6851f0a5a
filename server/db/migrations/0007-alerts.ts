export const alerts = [
  // A token is one installation of the app, so it has one user: whoever saved it last.
  `create table devices (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    token text not null unique,
    platform text not null check (platform in ('ios', 'android', 'web')),
    name text not null,
    sound text not null,
    updated_at timestamptz not null
  )`,
  `create index devices_by_user on devices (user_id)`,

  // Each device's last test of the alarm, for each store.
  `create table alarm_tests (
    device_id uuid not null references devices on delete cascade,
    store_id uuid not null references stores,
    tested_at timestamptz not null,
    sent_at timestamptz,
    heard_at timestamptz,
    primary key (device_id, store_id)
  )`,

  // The expiry that the next one would be the second in a row to.
  `create table last_expiries (
    store_id uuid primary key references stores,
    expired_at timestamptz not null
  )`,
];
