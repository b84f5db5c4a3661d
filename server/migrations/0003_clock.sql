-- Every write to an employee's timeline increments revision, which serialises the writers.
create table clock_timelines (
    employee_id uuid primary key references employees,
    revision integer not null
) with (fillfactor = 70);

-- The timeline is the rows without superseded_by_correction_id, ordered by (at, sequence).
create table clock_events (
    id uuid not null,
    employee_id uuid not null references employees,
    sequence bigint generated always as identity,
    type text not null check (type in ('in', 'break_start', 'break_end', 'out')),
    at timestamptz not null,
    device_at timestamptz,
    received_at timestamptz not null,
    clock_skew_seconds bigint,
    created_offline boolean not null default false,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    location_status text not null default 'unavailable',
    source text not null default 'app',
    correction_id uuid,
    superseded_by_correction_id uuid,
    primary key (employee_id, id),
    constraint clock_events_location_check check (
        (lat is null) = (lng is null)
        and (lat is not null) = (location_status in ('precise', 'approximate', 'mocked'))
    ),
    constraint clock_events_source_check check (source in ('app', 'correction'))
);
create index clock_events_timeline_index on clock_events (employee_id, at, sequence)
include (type, superseded_by_correction_id);

create function reject_clock_event_change() returns trigger language plpgsql as $$
begin
    if tg_op = 'UPDATE'
        and old.superseded_by_correction_id is null
        and to_jsonb(new) - 'superseded_by_correction_id' = to_jsonb(old) - 'superseded_by_correction_id'
    then
        return new;
    end if;
    raise exception 'clock_events is append-only: only superseded_by_correction_id can be set, once';
end
$$;

create trigger clock_events_append_only before update or delete on clock_events
for each row execute function reject_clock_event_change();

-- Refused actions are stored so that a resend gets the first outcome.
create table clock_conflicts (
    id uuid not null,
    employee_id uuid not null references employees,
    type text not null,
    device_at timestamptz not null,
    received_at timestamptz not null,
    reason text not null,
    primary key (employee_id, id)
);
