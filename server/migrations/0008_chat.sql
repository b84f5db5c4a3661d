-- Every post updates this row. No column that a post changes is indexed, so the update stays in place.
create table conversations (
    id uuid primary key,
    company_id uuid not null references companies,
    kind text not null check (kind in ('direct', 'group')),
    name text check (name <> ''),
    -- The two member ids in ascending order, which allows one direct conversation per pair.
    direct_pair uuid[] unique check (cardinality(direct_pair) = 2 and direct_pair[1] < direct_pair[2]),
    created_by uuid not null references employees,
    -- Broadcasts exclude these employees, whichever rooms their sockets are still in.
    former_member_ids uuid[] not null default '{}',
    last_sequence integer not null default 0,
    last_sender_id uuid,
    -- The latest message that last_sender_id did not send, or 0.
    previous_sender_sequence integer not null default 0,
    last_activity_at timestamptz(3) not null,
    unique (company_id, id),
    check ((kind = 'group') = (name is not null)),
    check ((kind = 'direct') = (direct_pair is not null))
) with (fillfactor = 70);

-- The unread count is conversations.last_sequence - last_read_sequence.
create table conversation_members (
    conversation_id uuid not null,
    employee_id uuid not null,
    company_id uuid not null,
    joined_sequence integer not null default 0,
    last_read_sequence integer not null default 0,
    -- Ahead of last_read_sequence when the inbox item was marked read without opening the messages.
    inbox_read_sequence integer not null default 0,
    primary key (conversation_id, employee_id),
    foreign key (company_id, conversation_id) references conversations (company_id, id),
    foreign key (company_id, employee_id) references employees (company_id, id)
) with (fillfactor = 70);
create index conversation_members_employee_index on conversation_members (employee_id);

-- sequence counts from 1 without gaps in each conversation, so a client can detect a missed message.
create table messages (
    id uuid primary key,
    conversation_id uuid not null references conversations,
    sequence integer not null check (sequence > 0),
    sender_id uuid not null references employees,
    body text not null check (char_length(body) between 1 and 4000),
    created_at timestamptz(3) not null,
    unique (conversation_id, sequence)
);

-- One inbox item per member and conversation: the latest message from someone else since they joined.
create view message_notifications as
select messages.id, members.employee_id, 'message_received' as kind,
    jsonb_build_object(
        'actorName', (select full_name from employees where id = messages.sender_id),
        'groupName', conversations.name,
        'preview', left(messages.body, 140),
        'sequence', messages.sequence
    ) as params,
    conversations.id as target_id,
    messages.sequence <= members.inbox_read_sequence as read,
    messages.created_at
from conversation_members members
join conversations on conversations.id = members.conversation_id
cross join lateral (
    select * from messages
    where conversation_id = conversations.id
        and sequence = case
            when conversations.last_sender_id = members.employee_id then conversations.previous_sender_sequence
            else conversations.last_sequence
        end
    -- The limit keeps this one index lookup per conversation, whatever the table statistics are.
    limit 1
) messages
where messages.sequence > members.joined_sequence;
