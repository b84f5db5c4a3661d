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
