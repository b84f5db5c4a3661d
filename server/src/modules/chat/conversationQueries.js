import { PREVIEW_LENGTH } from '@noonbell/domain/chat.js';
import { sql } from 'kysely';

// Selected from OWN_CONVERSATIONS, in which `own` is the membership of the caller.
const HEAD_COLUMNS = sql`
    conversations.id, kind, name, last_activity_at, own.last_read_sequence,
    last_sequence - own.last_read_sequence as unread_count,
    coalesce(name, (
        select full_name from employees where id = (array_remove(direct_pair, own.employee_id))[1]
    )) as title
`;
const OWN_CONVERSATIONS = sql`
    conversation_members own join conversations on conversations.id = own.conversation_id
`;

/**
 * Returns the employee's conversations by latest activity. A direct one is hidden from the other
 * person until its first message. Each row carries unreadTotal, the number of unread conversations.
 */
export async function listConversations(db, employeeId, { cursor: [lastActivityAt, id], limit }) {
    const { rows } = await sql`
        select ${HEAD_COLUMNS}, (
            select json_build_object(
                'sequence', sequence,
                'senderId', sender_id,
                'senderName', (select full_name from employees where id = sender_id),
                'preview', left(body, ${sql.lit(PREVIEW_LENGTH)})
            )
            from messages
            where conversation_id = conversations.id and sequence = last_sequence
        ) as last_message, (
            select count(*) from ${OWN_CONVERSATIONS}
            where own.employee_id = ${employeeId} and own.last_read_sequence < last_sequence
        ) as unread_total
        from ${OWN_CONVERSATIONS}
        where own.employee_id = ${employeeId}
            and (kind = 'group' or last_sequence > 0 or created_by = own.employee_id)
            and (last_activity_at, conversations.id) < (${lastActivityAt}, ${id})
        order by last_activity_at desc, conversations.id desc
        limit ${limit}
    `.execute(db);
    return rows;
}

/** Returns the conversation with its active members, or undefined unless the employee is a member. */
export async function findConversation(db, employeeId, conversationId) {
    const { rows } = await sql`
        select ${HEAD_COLUMNS}, created_by, (
            select json_agg(json_build_object(
                'id', employees.id,
                'fullName', full_name,
                'jobTitle', job_title,
                'joinedSequence', members.joined_sequence,
                'lastReadSequence', members.last_read_sequence
            ) order by full_name, employees.id)
            from conversation_members members
            join employees on employees.id = members.employee_id and employees.active
            where members.conversation_id = conversations.id
        ) as members
        from ${OWN_CONVERSATIONS}
        where own.employee_id = ${employeeId} and own.conversation_id = ${conversationId}
    `.execute(db);
    return rows[0];
}

export async function listConversationIds(db, employeeId) {
    const rows = await db
        .selectFrom('conversationMembers')
        .select('conversationId')
        .where('employeeId', '=', employeeId)
        .execute();
    return rows.map(row => row.conversationId);
}

export async function countActiveColleagues(db, actor, employeeIds) {
    const { rows } = await sql`
        select count(*) from employees
        where id = any(${employeeIds}::uuid[])
            and id <> ${actor.id} and company_id = ${actor.companyId} and active
    `.execute(db);
    return rows[0].count;
}

/** Returns false when the id or the direct pair already exists. */
export async function insertConversation(db, conversation) {
    const row = await db
        .insertInto('conversations')
        .values(conversation)
        .onConflict(conflict => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
    return Boolean(row);
}

export async function findDirectConversationId(db, directPair) {
    const { rows } = await sql`
        select id from conversations where direct_pair = ${directPair}::uuid[]
    `.execute(db);
    return rows[0]?.id;
}

/**
 * True for a row of `conversations` that employeeId is a member of. A statement that waited for the
 * row's lock checks only that row again, so former_member_ids is what reveals a concurrent leave.
 */
export function buildMembershipCondition(employeeId) {
    return sql`${employeeId}::uuid <> all(former_member_ids) and exists (
        select from conversation_members
        where conversation_id = conversations.id and employee_id = ${employeeId}
    )`;
}

/** Serialises a change with posts and other changes. Returns undefined for a non-member. */
export function lockConversation(db, employeeId, conversationId) {
    return db
        .selectFrom('conversations')
        .select(['id', 'kind', 'formerMemberIds'])
        .where('id', '=', conversationId)
        .where(buildMembershipCondition(employeeId))
        .forNoKeyUpdate()
        .executeTakeFirst();
}

/** Adds those of employeeIds who are not members yet, with no unread messages. */
export async function insertMembers(db, conversationId, employeeIds) {
    await sql`
        with conversation as (
            update conversations
            set former_member_ids = array(
                select unnest(former_member_ids) except select unnest(${employeeIds}::uuid[])
            )
            where id = ${conversationId}
            returning id, company_id, last_sequence
        )
        insert into conversation_members (
            conversation_id, company_id, employee_id, joined_sequence, last_read_sequence, inbox_read_sequence
        )
        select id, company_id, unnest(${employeeIds}::uuid[]), last_sequence, last_sequence, last_sequence
        from conversation
        on conflict do nothing
    `.execute(db);
}

export async function deleteMember(db, conversationId, employeeId) {
    await sql`
        with member as (
            delete from conversation_members
            where conversation_id = ${conversationId} and employee_id = ${employeeId}
        )
        update conversations set former_member_ids = former_member_ids || ${employeeId}::uuid
        where id = ${conversationId}
    `.execute(db);
}

export function updateGroupName(db, conversationId, name) {
    return db.updateTable('conversations').set({ name }).where('id', '=', conversationId).execute();
}
