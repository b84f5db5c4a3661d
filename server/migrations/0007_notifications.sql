-- The recipients of one cause share an id, so one socket broadcast serves them all.
create table notifications (
    id uuid not null,
    employee_id uuid not null references employees,
    kind text not null,
    params jsonb not null,
    target_id uuid not null,
    read boolean not null default false,
    mail_pending boolean not null default false,
    -- Milliseconds, like the page cursor that it is compared with.
    created_at timestamptz(3) not null,
    primary key (employee_id, id)
);
create index notifications_inbox_index on notifications (employee_id, created_at, id);
create index notifications_unread_index on notifications (employee_id) where not read;
create index notifications_mail_index on notifications (created_at) where mail_pending and not read;

-- A muted category raises no alert and no mail. Its items still reach the inbox.
create table muted_notification_categories (
    employee_id uuid not null references employees,
    category text not null check (category in ('message', 'task', 'leave', 'schedule')),
    primary key (employee_id, category)
);

-- A device belongs to whoever registered it last, until that session ends.
create table device_tokens (
    token text primary key,
    employee_id uuid not null references employees,
    session_id uuid not null references sessions on delete cascade,
    platform text not null,
    updated_at timestamptz not null
);
create index device_tokens_session_index on device_tokens (session_id);
