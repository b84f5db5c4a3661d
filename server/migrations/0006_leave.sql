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
    requires_attachment boolean not null default false,
    archived boolean not null default false
);
create unique index leave_types_name_key on leave_types (company_id, lower(name));

create table leave_allowances (
    employee_id uuid not null references employees,
    leave_type_id uuid not null references leave_types,
    year integer not null,
    total_days numeric(4, 1) not null check (total_days between 0 and 366),
    primary key (employee_id, leave_type_id, year)
);

-- Numbers the half days that a period covers, so that two periods overlap when their ranges do.
create function get_half_day_range(start_date date, end_date date, start_half boolean, end_half boolean)
returns int4range language sql immutable as $$
    select int4range(
        (start_date - date '2000-01-01') * 2 + start_half::integer,
        (end_date - date '2000-01-01') * 2 + 2 - end_half::integer
    )
$$;

-- start_half: the first date is afternoon only. end_half: the last date is morning only.
-- counted_dates: the dates that were charged. They are stored, so that a later change of holidays or
-- of the work week does not rewrite past leave.
create table leave_requests (
    id uuid primary key default gen_random_uuid(),
    employee_id uuid not null references employees,
    leave_type_id uuid not null references leave_types,
    start_date date not null,
    end_date date not null check (end_date >= start_date),
    start_half boolean not null default false,
    end_half boolean not null default false,
    days numeric(5, 1) not null check (days >= 0),
    counted_dates date[] not null default '{}',
    note text not null default '',
    attachment_path text,
    attachment_name text,
    attachment_content_type text,
    status text not null default 'pending'
        check (status in ('pending', 'approved', 'rejected', 'cancelled')),
    decided_by uuid references employees check (decided_by <> employee_id),
    decided_at timestamptz,
    decision_reason text,
    cancelled_at timestamptz,
    created_at timestamptz not null default now(),
    constraint leave_requests_halves_check check (not (start_date = end_date and start_half and end_half)),
    constraint leave_requests_overlap_exclusion exclude using gist (
        employee_id with =,
        get_half_day_range(start_date, end_date, start_half, end_half) with &&
    ) where (status in ('pending', 'approved'))
);
create index leave_requests_employee_index on leave_requests (employee_id, end_date);
create index leave_requests_pending_index on leave_requests (employee_id) where status = 'pending';
