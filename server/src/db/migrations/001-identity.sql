create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  currency text not null,
  time_zone text not null,
  waive_limit numeric(14, 2) not null default 1,
  closed_through date,
  created_at timestamptz not null
);

-- Someone who has shown that an e-mail address or a phone number is theirs.
create table users (
  id uuid primary key default gen_random_uuid(),
  address text not null unique
);

create sequence sign_in_order;

create table staff (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  -- Null for someone who came in by an invite code alone.
  user_id uuid references users,
  name text not null,
  roles text[] not null check (roles <> '{}'),
  active boolean not null default true,
  joined boolean not null default false,
  -- Earlier sign-ins were signed out by the owner, and may not switch back in.
  first_sign_in bigint not null default 0,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, id),
  unique (company_id, user_id)
);
create index staff_by_user on staff (user_id);

-- "changed" is the transaction that last wrote the row. Phones pull by it,
-- because a time stamp would miss a transaction that commits late.
create function mark_changed() returns trigger language plpgsql as $$
begin
  new.changed := pg_current_xact_id();
  return new;
end $$;

create trigger mark_changed before update on staff for each row execute function mark_changed();

create table invites (
  company_id uuid not null,
  staff_id uuid not null,
  code_hash text not null,
  expires_at timestamptz not null,
  primary key (company_id, staff_id),
  foreign key (company_id, staff_id) references staff
);
create index invites_by_code on invites (code_hash);

-- A sign-in has a session for each company that it has opened, so a token
-- never changes company.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  sign_in bigint not null default nextval('sign_in_order'),
  user_id uuid references users,
  company_id uuid,
  staff_id uuid,
  -- Of the newest refresh token that has been used.
  generation integer not null default 0,
  used_at timestamptz not null,
  check (user_id is not null or staff_id is not null),
  foreign key (company_id, staff_id) references staff match full
);
create index sessions_by_sign_in on sessions (sign_in);
create index sessions_by_staff on sessions (company_id, staff_id);

create table sign_in_codes (
  address text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table sign_in_limits (
  key text primary key,
  used integer not null,
  expires_at timestamptz not null
);

-- socket.io's PostgreSQL adapter passes messages too long for NOTIFY through here.
create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);
