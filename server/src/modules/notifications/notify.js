import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { emitEvent } from '../../realtime/emit.js';
import { getEmployeeRoom } from '../../realtime/rooms.js';

/**
 * Stores one notification for each of employeeIds and alerts them after the commit. Call it inside
 * the transaction of its cause. kind and params are defined in domain/notifications.js.
 */
export async function notifyEmployees(context, { employeeIds, kind, params, targetId }) {
    const recipientIds = [...new Set(employeeIds)];
    const id = randomUUID();
    const createdAt = context.clock.now().toISOString();
    await sql`
        insert into notifications (id, employee_id, kind, params, target_id, created_at)
        select ${id}, unnest(${recipientIds}::uuid[]), ${kind}, ${JSON.stringify(params)}, ${targetId}, ${createdAt}
    `.execute(context.db);
    const notification = { id, kind, params, targetId, createdAt };
    emitEvent(context, recipientIds.map(getEmployeeRoom), 'notification:new', notification);
}
