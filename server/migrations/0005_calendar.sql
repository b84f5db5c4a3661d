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
-- Makes a repeated create or copy insert nothing, and covers the range queries.
create unique index shifts_identity_key on shifts (employee_id, start_at, end_at, label);

-- end_at is exclusive. An all-day event runs between two midnights in the company's time zone.
create table calendar_events (
    id uuid primary key,
    team_id uuid not null references teams,
    title text not null check (title <> ''),
    start_at timestamptz not null,
    end_at timestamptz not null check (end_at > start_at),
    all_day boolean not null,
    created_by uuid not null references employees
);
create index calendar_events_team_index on calendar_events (team_id, end_at, start_at);
