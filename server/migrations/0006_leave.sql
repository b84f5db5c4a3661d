create table holidays (
    company_id uuid not null references companies,
    date date not null,
    name text not null,
    primary key (company_id, date)
);

create table leave_types (
    id uuid primary key default gen_random_uuid(),
    company_id uuid not null references companies,
    name text not null,
    kind text not null check (kind in ('vacation', 'personal', 'sick')),
    counts_against_allowance boolean not null,
    requires_attachment boolean not null default false
);
create unique index leave_types_name_key on leave_types (company_id, lower(name));

-- start_half: the first date is afternoon only. end_half: the last date is morning only.
create table leave_requests (
    id uuid primary key default gen_random_uuid(),
    employee_id uuid not null references employees,
    leave_type_id uuid not null references leave_types,
    start_date date not null,
    end_date date not null check (end_date >= start_date),
    start_half boolean not null default false,
    end_half boolean not null default false,
    days numeric(5, 1) not null check (days >= 0),
    note text not null default '',
    attachment_path text,
    status text not null default 'pending'
        check (status in ('pending', 'approved', 'rejected', 'cancelled')),
    decided_by uuid references employees check (decided_by <> employee_id),
    decision_reason text,
    created_at timestamptz not null default now()
);
create index leave_requests_employee_index on leave_requests (employee_id, end_date);
