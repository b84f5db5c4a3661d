create table shifts (
    id uuid primary key default gen_random_uuid(),
    employee_id uuid not null references employees,
    start_at timestamptz not null,
    end_at timestamptz not null,
    label text not null default '',
    created_by uuid not null references employees,
    -- The upper bound lets a range query scan start_at only. 25 hours is the longest local day.
    check (end_at > start_at and end_at - start_at <= interval '25 hours')
);
create index shifts_employee_index on shifts (employee_id, start_at);
