import { MAX_PAGE_SIZE } from '@noonbell/domain/limits.js';
import { sql } from 'kysely';
import { buildMembershipCondition } from './conversationQueries.js';

const MAX_SEQUENCE = 2 ** 31 - 1;

function selectMessages(db, conversationId) {
    return db
        .selectFrom('messages')
        .select(['id', 'conversationId', 'sequence', 'senderId', 'body', 'createdAt'])
        .select(sql`(select full_name from employees where id = sender_id)`.as('senderName'))
        .where('conversationId', '=', conversationId);
}

export async function isMember(db, employeeId, conversationId) {
    const row = await db
        .selectFrom('conversationMembers')
        .select('employeeId')
        .where('conversationId', '=', conversationId)
        .where('employeeId', '=', employeeId)
        .executeTakeFirst();
    return Boolean(row);
}

/** Returns the messages before the sequence `cursor`, newest first. */
export function listMessages(db, conversationId, { cursor = MAX_SEQUENCE, limit }) {
    return selectMessages(db, conversationId)
        .where('sequence', '<', cursor)
        .orderBy('sequence', 'desc')
        .limit(limit)
        .execute();
}

export function findOwnMessage(db, { id, conversationId, senderId }) {
    return selectMessages(db, conversationId)
        .where('id', '=', id)
        .where('senderId', '=', senderId)
        .executeTakeFirst();
}

/**
 * Numbers and stores a message and marks it read for its sender. It is one statement, because the
 * conversation's row stays locked until the commit. Returns {sequence, createdAt, groupName,
 * formerMemberIds}, or undefined when the sender is not a member or the id exists.
 */
export async function appendMessage(db, { id, conversationId, senderId, body, now }) {
    try {
        const { rows } = await sql`
            with conversation as (
                update conversations
                set last_sequence = last_sequence + 1,
                    last_sender_id = ${senderId},
                    previous_sender_sequence = case
                        when last_sender_id = ${senderId} then previous_sender_sequence else last_sequence
                    end,
                    last_activity_at = greatest(last_activity_at, ${now})
                where id = ${conversationId} and ${buildMembershipCondition(senderId)}
                returning id, name, last_sequence, last_sender_id, last_activity_at, former_member_ids
            ), message as (
                insert into messages (id, conversation_id, sequence, sender_id, body, created_at)
                select ${id}, id, last_sequence, last_sender_id, ${body}, last_activity_at from conversation
            ), sender as (
                update conversation_members
                set last_read_sequence = last_sequence, inbox_read_sequence = last_sequence
                from conversation
                where conversation_id = ${conversationId} and employee_id = ${senderId}
            )
            select last_sequence as sequence, last_activity_at as created_at, name as group_name,
                former_member_ids
            from conversation
        `.execute(db);
        return rows[0];
    } catch (error) {
        if (error.constraint === 'messages_pkey') {
            return undefined;
        }
        throw error;
    }
}

/**
 * Moves the member's read position forwards to `sequence`, at most to the last message. Returns
 * {sequence, senderIds}, where senderIds are the members who wrote the latest newly read messages,
 * or undefined for a non-member.
 */
export async function advanceReadPosition(db, { conversationId, employeeId, sequence }) {
    const { rows } = await sql`
        with position as (
            select last_read_sequence as old_sequence, least(${sequence}, last_sequence) as new_sequence
            from conversation_members
            join conversations on conversations.id = conversation_id
            where conversation_id = ${conversationId} and employee_id = ${employeeId}
        ), reader as (
            update conversation_members
            set last_read_sequence = new_sequence,
                inbox_read_sequence = greatest(inbox_read_sequence, new_sequence)
            from position
            where conversation_id = ${conversationId} and employee_id = ${employeeId}
                and last_read_sequence < new_sequence
        )
        select greatest(old_sequence, new_sequence) as sequence, array(
            select employee_id from conversation_members
            where conversation_id = ${conversationId} and employee_id = any(array(
                select sender_id from messages
                where conversation_id = ${conversationId}
                    and sequence > old_sequence and sequence <= new_sequence
                order by sequence desc
                limit ${sql.lit(MAX_PAGE_SIZE)}
            ))
        ) as sender_ids
        from position
    `.execute(db);
    return rows[0];
}
