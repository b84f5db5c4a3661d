-- The recipients of one cause share an id, so one socket broadcast serves them all.
create table notifications (
    id uuid not null,
    employee_id uuid not null references employees,
    kind text not null,
    params jsonb not null,
    target_id uuid not null,
    read boolean not null default false,
    created_at timestamptz not null,
    primary key (employee_id, id)
);
