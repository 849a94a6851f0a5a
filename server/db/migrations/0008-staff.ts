export const staff = [
  // "Expired" is a pending invite past its time, so no sweep has to mark it.
  `create table invites (
    id uuid primary key,
    store_id uuid not null references stores,
    email text not null,
    state text not null check (state in ('pending', 'accepted', 'revoked')),
    created_at timestamptz not null,
    resent_at timestamptz,
    expires_at timestamptz not null
  )`,
  `create unique index invites_one_pending on invites (store_id, email) where state = 'pending'`,
  `create index invites_by_store on invites (store_id, created_at)`,
  `create index invites_by_email on invites (email)`,

  // Tokens outlive an account. This is how they are refused, without keeping who it was.
  `create table deleted_accounts (
    subject_sha256 text primary key,
    deleted_at timestamptz not null
  )`,
];
