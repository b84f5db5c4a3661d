create extension if not exists btree_gist;
create extension if not exists unaccent;

create table companies (
    id uuid primary key default gen_random_uuid(),
    name text not null check (name <> ''),
    timezone text not null,
    country text not null check (country ~ '^[A-Z]{2}$'),
    work_week integer[] not null check (cardinality(work_week) > 0 and work_week <@ '{1,2,3,4,5,6,7}')
);
create unique index companies_name_key on companies (lower(name));

-- One per email address. A person who works for two companies has one account and two employees.
create table accounts (
    id uuid primary key default gen_random_uuid(),
    email text not null unique check (email = lower(btrim(email))),
    password_hash text
);

create table teams (
    id uuid primary key default gen_random_uuid(),
    company_id uuid not null references companies,
    name text not null check (name <> ''),
    manager_id uuid,
    unique (company_id, id)
);
create unique index teams_name_key on teams (company_id, lower(name));
create index teams_manager_index on teams (manager_id);

-- The composite foreign keys make a team or a manager of another company impossible.
create table employees (
    id uuid primary key default gen_random_uuid(),
    company_id uuid not null references companies,
    account_id uuid not null references accounts,
    full_name text not null check (full_name <> ''),
    role text not null check (role in ('employee', 'manager')),
    manager_id uuid check (manager_id <> id),
    team_id uuid not null,
    job_title text not null default '',
    department text not null default '',
    start_date date not null,
    language text not null default 'en' check (language in ('en', 'es')),
    active boolean not null default true,
    unique (company_id, id),
    unique (account_id, company_id),
    foreign key (company_id, team_id) references teams (company_id, id),
    foreign key (company_id, manager_id) references employees (company_id, id)
);
create index employees_name_index on employees (company_id, full_name, id);
create index employees_team_index on employees (team_id);
create index employees_manager_index on employees (manager_id);

alter table teams add foreign key (company_id, manager_id) references employees (company_id, id);

-- Every employee has at least one. A change of hours adds a row, so past weeks keep their overtime.
create table contracts (
    employee_id uuid not null references employees,
    effective_date date not null,
    hours_per_week numeric(5, 2) not null check (hours_per_week between 0 and 168),
    primary key (employee_id, effective_date)
);

-- Who may see an employee's time records: the direct manager and the manager of the team.
create view employee_managers as
select employees.id as employee_id, employees.full_name as employee_name,
    employees.active as is_employee_active, manager.id as manager_id
from employees manager
join employees on employees.manager_id = manager.id
where manager.active and manager.role = 'manager'
union all
select employees.id, employees.full_name, employees.active, manager.id
from employees manager
join teams on teams.manager_id = manager.id
join employees on employees.id <> manager.id and employees.team_id = teams.id
    and employees.manager_id is distinct from manager.id
where manager.active and manager.role = 'manager';

-- Who decides an employee's requests: the direct manager, else the manager of the team, else null.
create view employee_approvers as
select employees.id as employee_id, coalesce(direct_manager.id, team_manager.id) as approver_id
from employees
join teams on teams.id = employees.team_id
left join employees direct_manager
    on direct_manager.id = employees.manager_id
    and direct_manager.active and direct_manager.role = 'manager'
left join employees team_manager
    on team_manager.id = teams.manager_id and team_manager.id <> employees.id
    and team_manager.active and team_manager.role = 'manager';

-- Carries Socket.IO payloads above the 8,000-byte limit of NOTIFY between server processes.
create table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz not null default now(),
    payload bytea not null
);
