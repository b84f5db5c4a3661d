import { sql } from 'kysely';

export async function insertNotifications(db, notification) {
    const { id, recipientIds, kind, params, targetId, isMailed, createdAt } = notification;
    await sql`
        insert into notifications (id, employee_id, kind, params, target_id, mail_pending, created_at)
        select ${id}, unnest(${recipientIds}::uuid[]), ${kind}, ${JSON.stringify(params)},
            ${targetId}, ${isMailed}, ${createdAt}
    `.execute(db);
}

/**
 * Returns stored notifications and message items together, newest first. Each row carries the
 * inbox's unreadTotal, so that the count and the items come from one snapshot.
 */
export async function listInboxItems(db, employeeId, { cursor: [createdAt, id], limit }) {
    const selectPage = tableName => sql`(
        select id, employee_id, kind, params, target_id, read, created_at
        from ${sql.table(tableName)}
        where employee_id = ${employeeId} and (created_at, id) < (${createdAt}, ${id})
        order by created_at desc, id desc
        limit ${limit}
    )`;
    const { rows } = await sql`
        select items.*, (
            select count(*) from notifications where employee_id = ${employeeId} and not read
        ) + (
            select count(*) from conversation_members
            where employee_id = ${employeeId}
                and inbox_read_sequence < (select last_sequence from conversations where id = conversation_id)
        ) as unread_total
        from (${selectPage('notifications')} union all ${selectPage('message_notifications')}) items
        order by created_at desc, id desc
        limit ${limit}
    `.execute(db);
    return rows;
}

/** id is a notification's or, for a message item, a message's. Returns false when neither exists. */
export async function markItemRead(db, employeeId, id) {
    const { rows } = await sql`
        with stored_item as (
            update notifications set read = true
            where employee_id = ${employeeId} and id = ${id}
            returning id
        ), message_item as (
            update conversation_members members
            set inbox_read_sequence = greatest(inbox_read_sequence, messages.sequence)
            from messages
            where messages.id = ${id}
                and members.conversation_id = messages.conversation_id
                and members.employee_id = ${employeeId}
            returning messages.id
        )
        select id from stored_item union all select id from message_item
    `.execute(db);
    return rows.length > 0;
}

export async function markAllItemsRead(db, employeeId) {
    await sql`
        with stored_items as (
            update notifications set read = true where employee_id = ${employeeId} and not read
        )
        update conversation_members
        set inbox_read_sequence = last_sequence
        from conversations
        where conversations.id = conversation_id
            and employee_id = ${employeeId}
            and inbox_read_sequence < last_sequence
    `.execute(db);
}

export async function listMutedCategories(db, employeeId) {
    const rows = await db
        .selectFrom('mutedNotificationCategories')
        .select('category')
        .where('employeeId', '=', employeeId)
        .execute();
    return rows.map(row => row.category);
}

export function muteCategory(db, employeeId, category) {
    return db
        .insertInto('mutedNotificationCategories')
        .values({ employeeId, category })
        .onConflict(conflict => conflict.doNothing())
        .execute();
}

export function unmuteCategory(db, employeeId, category) {
    return db
        .deleteFrom('mutedNotificationCategories')
        .where('employeeId', '=', employeeId)
        .where('category', '=', category)
        .execute();
}

/** Stores token as the only device of the session. */
export async function upsertDeviceToken(db, { token, employeeId, sessionId, platform, updatedAt }) {
    await sql`
        with replaced as (
            delete from device_tokens where session_id = ${sessionId} and token <> ${token}
        )
        insert into device_tokens (token, employee_id, session_id, platform, updated_at)
        values (${token}, ${employeeId}, ${sessionId}, ${platform}, ${updatedAt})
        on conflict (token) do update
        set employee_id = excluded.employee_id, session_id = excluded.session_id,
            platform = excluded.platform, updated_at = excluded.updated_at
    `.execute(db);
}

/**
 * Clears mail_pending on the unread notifications created up to createdUntil, and returns them per
 * active recipient as {email, language, mutedCategories, notifications}. A request that no longer
 * awaits a decision is left out.
 */
export async function claimUnreadForMail(db, createdUntil) {
    const { rows } = await sql`
        with claimed as (
            update notifications set mail_pending = false
            where mail_pending and not read and created_at <= ${createdUntil}
            returning employee_id, kind, params, target_id, created_at
        )
        select accounts.email, employees.language,
            array(
                select category from muted_notification_categories where employee_id = employees.id
            ) as muted_categories,
            json_agg(json_build_object('kind', claimed.kind, 'params', claimed.params)
                order by claimed.created_at) as notifications
        from claimed
        join employees on employees.id = claimed.employee_id and employees.active
        join accounts on accounts.id = employees.account_id
        where case claimed.kind
            when 'leave_requested'
                then (select status = 'pending' from leave_requests where id = claimed.target_id)
            when 'correction_requested'
                then (select status = 'pending' from correction_requests where id = claimed.target_id)
            else true
        end
        group by employees.id, accounts.id
    `.execute(db);
    return rows;
}
