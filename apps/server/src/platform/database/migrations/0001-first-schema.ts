const installation = [
  `create table installation (
    only_row boolean primary key default true check (only_row),
    secret_fingerprint text not null,
    processor text
  )`,
];

const accounts = [
  `create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text not null,
    password_hash text not null,
    password_reset_at timestamptz,
    locale text not null default 'en',
    address text,
    biometric_enabled boolean not null default false,
    notifications_enabled boolean not null default true,
    tax_reminder_enabled boolean not null default false,
    tax_reminded_month date,
    widget_order jsonb not null default '[]',
    created_at timestamptz not null
  )`,
  `create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    generation integer not null default 0,
    push_token text unique,
    created_at timestamptz not null,
    expires_at timestamptz not null
  )`,
  `create index on sessions (user_id)`,
  `create table email_codes (
    email text not null,
    purpose text not null,
    code_hash text not null,
    display_name text,
    locale text,
    expires_at timestamptz not null,
    primary key (email, purpose)
  )`,
  `create table throttles (key text primary key, count integer not null, resets_at timestamptz not null)`,
];

const workplaces = [
  `create table workplaces (
    id uuid primary key default gen_random_uuid(),
    settings jsonb not null,
    tip_system_kind text not null,
    tip_system_sealed text not null,
    source_digest text not null unique,
    live boolean not null,
    cash_edits_go_to text not null,
    paused boolean not null default false,
    periods_from date not null,
    periods_through date not null,
    tips_through date,
    manager_mailed_on date not null,
    created_at timestamptz not null
  )`,
  `create table syncs (
    workplace_id uuid primary key references workplaces,
    cursor text,
    lease_id uuid,
    leased_until timestamptz,
    pull_wanted boolean not null default false,
    synced_at timestamptz,
    error text
  )`,
  `create table periods (
    workplace_id uuid not null references workplaces,
    start date not null,
    "end" date not null check ("end" >= start),
    payday date not null check (payday > "end"),
    cutoff_at timestamptz not null,
    history boolean not null,
    paid_on_shift text not null,
    settled_at timestamptz,
    announced boolean not null default false,
    manager_warned boolean not null default false,
    primary key (workplace_id, start)
  )`,
  `create index periods_unsettled on periods (workplace_id, start) where settled_at is null and not history`,
  `create index periods_unannounced on periods (cutoff_at) where not announced`,
  `create table rules (
    workplace_id uuid not null references workplaces,
    id text not null,
    rule jsonb not null,
    primary key (workplace_id, id)
  )`,
  `create table employments (
    id uuid primary key default gen_random_uuid(),
    workplace_id uuid not null references workplaces,
    employee_ref text not null,
    email text not null,
    display_name text not null,
    role text not null,
    listed_active boolean not null,
    deactivated boolean not null default false,
    active boolean not null generated always as (listed_active and not deactivated) stored,
    manager boolean not null,
    payroll_id text,
    user_id uuid references users on delete set null,
    linked_email text,
    relink_needed boolean not null default false,
    relinked_at timestamptz,
    settled_through date,
    drawn bigint not null default 0,
    unique (workplace_id, employee_ref)
  ) with (fillfactor = 70)`,
  `create unique index on employments (user_id, workplace_id) where user_id is not null`,
  `create index on employments (coalesce(linked_email, email)) where user_id is null`,
];

const shifts = [
  `create table shifts (
    id uuid primary key,
    workplace_id uuid not null,
    employment_id uuid not null references employments,
    external_id text not null,
    period_start date not null,
    date date not null,
    role text not null,
    hours double precision not null,
    state text not null check (state in ('open', 'closed', 'voided')),
    reopened boolean not null,
    provisional text,
    cash_locked boolean not null,
    version bigint,
    card_tips bigint not null,
    cash_tips bigint not null,
    paid_from_drawer bigint,
    sales bigint,
    net bigint not null,
    service_charge bigint not null,
    owed bigint not null,
    advanceable bigint not null,
    withheld bigint not null check (withheld >= 0),
    announced boolean not null,
    updated_at timestamptz not null,
    lines jsonb not null,
    tips jsonb not null,
    unique (workplace_id, external_id, employment_id),
    foreign key (workplace_id, period_start) references periods deferrable,
    check (state = 'closed' and provisional is null or owed = 0 and advanceable = 0)
  )`,
  `create index on shifts (employment_id, period_start)`,
  `create index on shifts (employment_id, date)`,
  `create index on shifts (workplace_id, date)`,
  `create index shifts_unannounced on shifts (workplace_id) where not announced and advanceable > 0`,
  `create table shift_changes (
    id bigint generated always as identity primary key,
    shift_id uuid not null references shifts,
    at timestamptz not null,
    cause text not null,
    reason text,
    old_net bigint not null,
    new_net bigint not null,
    old_hours double precision not null,
    new_hours double precision not null,
    old_date date not null,
    new_date date not null,
    lines jsonb not null
  )`,
  `create index on shift_changes (shift_id)`,
  `create table cash_edits (
    id uuid primary key default gen_random_uuid(),
    serial bigint generated always as identity,
    shift_id uuid not null references shifts,
    workplace_id uuid not null references workplaces,
    old_cents bigint not null,
    new_cents bigint not null check (new_cents between 0 and 1000000),
    status text not null check (status in ('sent', 'applied', 'rejected')),
    sent_to text not null,
    reject_reason text,
    created_at timestamptz not null,
    resolved_at timestamptz
  )`,
  `create index on cash_edits (shift_id)`,
  `create index on cash_edits (workplace_id)`,
  `create unique index cash_edits_pending on cash_edits (shift_id) where status = 'sent'`,
  `create table questions (
    id uuid primary key default gen_random_uuid(),
    serial bigint generated always as identity,
    shift_id uuid not null references shifts,
    kind text not null,
    rule_id text,
    amount bigint not null,
    message text not null,
    created_at timestamptz not null
  )`,
  `create index on questions (shift_id)`,
  `create table set_aside (
    workplace_id uuid not null references workplaces,
    key text not null,
    problem text not null,
    awaited_employee_ref text,
    record text not null,
    at timestamptz not null,
    primary key (workplace_id, key)
  )`,
  `create table imported_files (
    workplace_id uuid not null references workplaces,
    name text not null,
    digest text not null,
    at timestamptz not null,
    primary key (workplace_id, name)
  )`,
];

const money = [
  `create table destinations (
    id uuid primary key default gen_random_uuid(),
    serial bigint generated always as identity,
    employment_id uuid not null references employments,
    type text not null check (type in ('card', 'bank')),
    processor text not null,
    token text not null,
    label text not null,
    last4 text not null check (length(last4) = 4),
    instant boolean not null,
    held_until timestamptz,
    disabled boolean not null default false,
    removed boolean not null default false,
    created_at timestamptz not null
  )`,
  `create index on destinations (employment_id)`,
  `create unique index on destinations (employment_id, processor) where type = 'card'`,
  `create table payouts (
    id uuid primary key,
    serial bigint generated always as identity,
    employment_id uuid not null references employments,
    idempotency_key text not null,
    type text not null,
    amount bigint not null check (amount >= 100),
    destination_id uuid references destinations,
    recipient_id uuid references employments check (recipient_id <> employment_id),
    note text,
    status text not null check (status in ('requested', 'processing', 'paid', 'failed', 'reversed')),
    failure_reason text,
    test boolean not null,
    business_date date not null,
    period_start date not null,
    arrives_on date,
    check_at timestamptz,
    created_at timestamptz not null,
    processing_at timestamptz,
    paid_at timestamptz,
    failed_at timestamptz,
    reversed_at timestamptz,
    unique (employment_id, idempotency_key),
    check (type = 'early' and destination_id is not null and recipient_id is null
        or type = 'peer' and destination_id is null and recipient_id is not null)
  )`,
  `create index on payouts (employment_id, business_date)`,
  `create index on payouts (recipient_id, business_date) where recipient_id is not null`,
  `create index on payouts (employment_id, serial)`,
  `create index on payouts (check_at) where check_at is not null`,
  `create table statements (
    id uuid primary key,
    workplace_id uuid not null references workplaces,
    employment_id uuid not null references employments,
    period_start date not null,
    final boolean not null,
    test boolean not null,
    tips bigint not null,
    service_charges bigint not null,
    paid_on_shift bigint not null,
    corrections bigint not null,
    owed bigint not null check (owed = tips + service_charges - paid_on_shift + corrections),
    paid_early bigint not null,
    teammate_in bigint not null,
    teammate_out bigint not null,
    carried_over bigint not null,
    carried_forward bigint not null,
    recovered bigint not null,
    paycheck bigint not null check (paycheck >= 0 and paycheck = owed - recovered),
    created_at timestamptz not null
  )`,
  `create unique index on statements (workplace_id, period_start, employment_id) where not final`,
  `create index on statements (employment_id, period_start)`,
  `create table corrections (
    id bigint generated always as identity primary key,
    employment_id uuid not null references employments,
    shift_id uuid not null references shifts,
    amount bigint not null check (amount <> 0),
    statement_id uuid references statements,
    at timestamptz not null
  )`,
  `create index corrections_late on corrections (employment_id) where statement_id is null`,
  `create table entries (
    id bigint generated always as identity primary key,
    employment_id uuid not null references employments,
    cause text not null,
    amount bigint not null,
    period_start date not null,
    payout_id uuid references payouts,
    statement_id uuid references statements,
    note text,
    at timestamptz not null,
    check (case cause
      when 'early' then amount > 0 and payout_id is not null
      when 'sent' then amount > 0 and payout_id is not null
      when 'earlyUndone' then amount < 0 and payout_id is not null
      when 'sentUndone' then amount < 0 and payout_id is not null
      when 'received' then amount < 0 and payout_id is not null
      when 'recovered' then amount <> 0 and statement_id is not null
      when 'writtenOff' then amount < 0 and note is not null
      else false end)
  )`,
  `create index on entries (employment_id, period_start)`,
  `create unique index on entries (payout_id, cause) where payout_id is not null`,
  `create unique index on entries (statement_id) where statement_id is not null`,
  `create function add_entry_to_drawn() returns trigger language plpgsql as $$
    begin
      update employments set drawn = drawn + new.amount where id = new.employment_id;
      return null;
    end $$`,
  `create trigger running_total after insert on entries for each row execute function add_entry_to_drawn()`,
  `create function refuse_change() returns trigger language plpgsql as $$
    begin
      raise exception '% are append-only', tg_table_name;
    end $$`,
  ...['entries', 'statements', 'shift_changes'].map(
    (table) =>
      `create trigger append_only before update or delete or truncate on ${table} execute function refuse_change()`,
  ),
  `create table local_transfers (key text primary key, token text not null, amount bigint not null, at timestamptz not null)`,
];

const notifications = [
  `create table notifications (
    id uuid primary key default gen_random_uuid(),
    serial bigint generated always as identity,
    user_id uuid not null references users on delete cascade,
    workplace_id uuid not null references workplaces,
    kind text not null,
    payout_id uuid,
    shift_id uuid,
    period_start date,
    date date,
    teammate_name text,
    created_at timestamptz not null
  )`,
  `create index on notifications (user_id)`,
];

export const firstSchema = [...installation, ...accounts, ...workplaces, ...shifts, ...money, ...notifications];
