export const orders = [
  // Null, which no total equals, if any line is out of bounds.
  `create function lines_total(lines jsonb) returns bigint language plpgsql immutable as $$
  declare
    total bigint := 0;
    line jsonb;
    unit bigint;
  begin
    for i in 0 .. jsonb_array_length(lines) - 1 loop
      line := lines -> i;
      unit := (line -> 'unitCents')::bigint;
      if unit < 0 or (line -> 'qty')::integer not between 1 and 99 then return null; end if;
      for j in 0 .. jsonb_array_length(line -> 'optionDeltaCents') - 1 loop
        unit := unit + (line -> 'optionDeltaCents' -> j)::bigint;
      end loop;
      total := total + (line -> 'qty')::integer * greatest(unit, 0);
    end loop;
    return total;
  end $$`,

  // Lines are a snapshot that is only ever read with its order, so they are part of its row.
  `create table orders (
    id uuid primary key,
    store_id uuid not null,
    code text not null check (code ~ '^[2-9A-HJKMNP-Z]{4}$'),
    version integer not null,
    stage text not null check (stage in
      ('pending', 'accepted', 'preparing', 'ready', 'completed', 'declined', 'cancelled', 'expired')),
    state text not null generated always as
      (case when arrived_at is not null and ended_at is null then 'arrived' else stage end) stored,
    business_day date not null,
    customer_name text not null,
    customer_phone_relay text not null,
    car jsonb not null,
    bay text,
    lines jsonb not null check (jsonb_array_length(lines) between 1 and 50),
    currency text not null,
    tax jsonb not null,
    fee jsonb not null,
    total_cents integer not null,
    tax_cents integer not null,
    tip_cents integer not null,
    charged_cents integer not null,
    refunded_cents integer not null,
    fee_cents integer not null,
    payment_ref text,
    payment_status text not null check (payment_status in ('ok', 'failed', 'disputed')),
    eta_min integer check (eta_min between 0 and 240),
    eta_at timestamptz,
    arrived_at timestamptz,
    expires_at timestamptz not null,
    reminded_at timestamptz,
    accepted_at timestamptz,
    accepted_by uuid,
    prompted_at timestamptz,
    started_at timestamptz,
    ready_at timestamptz,
    ended_at timestamptz,
    decline_reason text,
    cancel_reason text,
    no_show boolean not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,

    customer_id text,
    customer_phone text,
    idempotency_key text not null unique,
    request_hash text,
    due_at timestamptz,

    constraint currency_fixed_by_first_order
      foreign key (store_id, currency) references stores (id, currency),
    constraint code_unique_that_day unique (store_id, business_day, code),
    constraint total_is_sum_of_lines check (total_cents is not distinct from lines_total(lines)),
    constraint amounts_within_charge check (least(tax_cents, tip_cents, refunded_cents, fee_cents) >= 0
      and greatest(refunded_cents, fee_cents) <= charged_cents),
    constraint open_until_ended
      check ((ended_at is null) = (stage in ('pending', 'accepted', 'preparing', 'ready'))),
    constraint open_order_has_a_timer check ((ended_at is null) = (due_at is not null)),
    constraint accepted_before_cooking check (stage = 'cancelled'
      or (accepted_at is null) = (stage in ('pending', 'declined', 'expired'))),
    constraint accepted_in_time check (accepted_at < expires_at),
    constraint declined_with_reason check (stage <> 'declined' or decline_reason is not null),
    constraint no_show_is_cancelled check (not no_show or stage = 'cancelled')
  )`,
  `create unique index code_unique_while_open on orders (store_id, code) where ended_at is null`,
  `create index orders_due on orders (due_at) where due_at is not null`,
  `create index orders_ended on orders (store_id, ended_at) where ended_at is not null`,

  // Every version after the first, arrival events included.
  `create table order_history (
    order_id uuid not null references orders,
    version integer not null,
    type text not null,
    actor_type text not null check (actor_type in ('member', 'customer', 'system')),
    actor_id uuid,
    actor_name text,
    detail text,
    at timestamptz not null,
    primary key (order_id, version)
  )`,

  // Auto-accept works only while a device has Orders open.
  `create table store_watch (
    store_id uuid primary key references stores,
    watched_until timestamptz not null
  )`,

  `create table outbox (
    id bigint primary key generated always as identity,
    kind text not null,
    payload jsonb not null,
    attempts integer not null default 0,
    created_at timestamptz not null,
    due_at timestamptz not null
  ) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000)`,
  `create index outbox_due on outbox (kind, due_at)`,
];
