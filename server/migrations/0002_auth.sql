-- employee_id is null until the account has chosen a company.
create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash bytea not null unique,
    account_id uuid not null references accounts,
    employee_id uuid references employees,
    method text not null check (method in ('password', 'sso')),
    expires_at timestamptz not null
);
create index sessions_account_index on sessions (account_id);
create index sessions_employee_index on sessions (employee_id);

-- The newest mailed code of an account. code_hash is keyed, since six digits are easy to enumerate.
create table password_codes (
    account_id uuid primary key references accounts on delete cascade,
    code_hash bytea not null,
    attempt_count integer not null,
    expires_at timestamptz not null
);

-- rate-limiter-flexible defines these columns and their order. expire is in epoch milliseconds.
create table rate_limits (
    key text primary key,
    points integer not null default 0,
    expire bigint
);

create table sso_connections (
    company_id uuid primary key references companies,
    issuer text not null,
    client_id text not null,
    encrypted_client_secret bytea not null
);

-- email is the employee's address at the time of linking. The link is void once that address changes.
create table sso_identities (
    company_id uuid not null references sso_connections on delete cascade,
    issuer text not null,
    subject text not null,
    employee_id uuid not null,
    email text not null,
    primary key (company_id, issuer, subject),
    unique (employee_id, issuer, email),
    foreign key (company_id, employee_id) references employees (company_id, id)
);

-- An authorization request that the provider has not answered yet.
create table sso_requests (
    state_hash bytea primary key,
    company_id uuid not null references sso_connections on delete cascade,
    nonce text not null,
    server_verifier text not null,
    app_challenge text not null,
    expires_at timestamptz not null
);

-- A proven identity that the app has not redeemed yet. employee_id is null when no employee matched.
create table sso_codes (
    code_hash bytea primary key,
    company_id uuid not null references sso_connections on delete cascade,
    employee_id uuid,
    email text not null,
    app_challenge text not null,
    expires_at timestamptz not null,
    foreign key (company_id, employee_id) references employees (company_id, id)
);
