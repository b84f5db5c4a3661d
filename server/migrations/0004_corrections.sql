-- recorded_events is the day as it stood at the request, and proposed_events the whole day as it
-- should be. A request is cancelled when its owner withdraws or replaces it.
create table correction_requests (
    id uuid primary key,
    employee_id uuid not null references employees,
    date date not null,
    recorded_events jsonb not null,
    proposed_events jsonb not null,
    reason text not null check (reason <> ''),
    status text not null default 'pending'
        check (status in ('pending', 'approved', 'rejected', 'cancelled')),
    decided_by uuid references employees check (decided_by <> employee_id),
    decided_at timestamptz,
    decision_reason text,
    created_at timestamptz not null,
    unique (employee_id, id),
    constraint correction_requests_decision_check check (
        (status in ('approved', 'rejected')) = (decided_by is not null)
        and (decided_by is null) = (decided_at is null)
    )
);
create index correction_requests_date_index on correction_requests (employee_id, date);
create unique index correction_requests_pending_key on correction_requests (employee_id, date)
    where status = 'pending';

-- The composite foreign keys make a correction of another employee impossible.
alter table clock_events
    add foreign key (employee_id, correction_id) references correction_requests (employee_id, id),
    add foreign key (employee_id, superseded_by_correction_id)
        references correction_requests (employee_id, id),
    add constraint clock_events_correction_check
        check ((source = 'correction') = (correction_id is not null));
