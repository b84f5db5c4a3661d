-- Both are declared in the order in which lists show them.
create type task_status as enum ('todo', 'in_progress', 'done');
create type task_priority as enum ('urgent', 'high', 'medium', 'low');

create table projects (
    id uuid primary key default gen_random_uuid(),
    team_id uuid not null references teams,
    name text not null check (char_length(name) between 1 and 120),
    description text not null default '',
    archived boolean not null default false
);
create index projects_team_index on projects (team_id, archived, lower(name), id);

-- sort_date is never null, so it can be part of a row comparison, and it puts undated tasks last.
create table tasks (
    id uuid primary key default gen_random_uuid(),
    project_id uuid not null references projects,
    title text not null check (char_length(title) between 1 and 120),
    description text not null default '',
    assignee_id uuid references employees,
    creator_id uuid not null references employees,
    priority task_priority not null default 'medium',
    due_date date,
    sort_date date not null generated always as (coalesce(due_date, 'infinity')) stored,
    status task_status not null default 'todo',
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now()
);
create index tasks_project_index on tasks (project_id, status, sort_date, priority, created_at, id);
create index tasks_progress_index on tasks (project_id, assignee_id, status);
create index tasks_open_index on tasks (assignee_id, sort_date, priority, created_at, id) where status <> 'done';
create index tasks_done_index on tasks (assignee_id, updated_at, id) where status = 'done';

create table task_comments (
    id uuid primary key default gen_random_uuid(),
    sequence bigint generated always as identity,
    task_id uuid not null references tasks on delete cascade,
    author_id uuid not null references employees,
    body text not null check (char_length(body) between 1 and 4000),
    created_at timestamptz not null
);
create index task_comments_task_index on task_comments (task_id, sequence);
