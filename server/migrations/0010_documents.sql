-- employee_id is the owner, or null for a company-wide document. checksum is the file's SHA-256.
create table documents (
    id uuid primary key default gen_random_uuid(),
    company_id uuid not null references companies,
    employee_id uuid,
    category text not null check (category in ('payslip', 'contract', 'policy', 'other')),
    title text not null check (title <> ''),
    period text check (period ~ '^\d{4}-(0[1-9]|1[0-2])$'),
    storage_path text not null,
    content_type text not null,
    size_bytes integer not null check (size_bytes > 0),
    checksum text not null,
    published_at timestamptz(3) not null,
    foreign key (company_id, employee_id) references employees (company_id, id),
    constraint payslip_has_owner check (category <> 'payslip' or employee_id is not null),
    constraint payslip_has_period check (category <> 'payslip' or period is not null)
);
create unique index documents_identity_key
    on documents (company_id, category, coalesce(period, ''), lower(title), coalesce(employee_id, company_id));
create index documents_audience_index on documents (coalesce(employee_id, company_id), published_at, id);
-- One file cannot be the payslip of two people, or of two months.
create unique index documents_payslip_checksum_key on documents (company_id, checksum) where category = 'payslip';
