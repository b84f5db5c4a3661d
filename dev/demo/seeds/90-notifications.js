import { DAY_MS, HOUR_MS, toZonedDate } from '@noonbell/domain/dates.js';
import { sql } from 'kysely';

const UNREAD_AGE_MS = 2 * DAY_MS;
const EVENT_NOTICE_AGE_MS = 5 * HOUR_MS;

// Each query gives (employee_id, actor_id, kind, params, target_id, created_at).
const LEAVE_CAUSES = sql`
    select case status when 'pending' then approver_id else employee_id end,
        coalesce(decided_by, employee_id),
        'leave_' || case status when 'pending' then 'requested' else status end,
        jsonb_build_object('startDate', start_date, 'endDate', end_date),
        id, coalesce(decided_at, created_at)
    from leave_requests
    join employee_approvers using (employee_id)
    where status <> 'cancelled'
`;
const ASSIGNMENT_CAUSES = sql`
    select assignee_id, creator_id, 'task_assigned', jsonb_build_object('title', title), id, created_at
    from tasks
`;
const COMMENT_CAUSES = sql`
    select case author_id when assignee_id then creator_id else assignee_id end, author_id,
        'task_commented', jsonb_build_object('title', title), task_id, task_comments.created_at
    from task_comments
    join tasks on tasks.id = task_id
`;

async function selectNextEventCauses(db, { now, timezone }) {
    const event = await db
        .selectFrom('calendarEvents')
        .select(['id', 'startAt'])
        .where('startAt', '>', now)
        .orderBy('startAt')
        .executeTakeFirstOrThrow();
    return sql`
        select employees.id, created_by, 'event_added',
            jsonb_build_object('title', title, 'date', ${toZonedDate(event.startAt, timezone)}::text),
            calendar_events.id, ${new Date(now - EVENT_NOTICE_AGE_MS)}::timestamptz
        from calendar_events
        join employees using (team_id)
        where calendar_events.id = ${event.id}
    `;
}

/** Adds the notifications of records that earlier seeds inserted directly. None of them is mailed. */
export default async function seedNotifications({ db, clock }, { company }) {
    const now = clock.now();
    const causes = [
        LEAVE_CAUSES,
        ASSIGNMENT_CAUSES,
        COMMENT_CAUSES,
        await selectNextEventCauses(db, { now, timezone: company.timezone }),
    ];
    await sql`
        insert into notifications (id, employee_id, kind, params, target_id, created_at)
        select gen_random_uuid(), employee_id, kind,
            params || jsonb_build_object('actorName', actor.full_name), target_id, created_at
        from (${sql.join(causes, sql` union all `)})
            as cause (employee_id, actor_id, kind, params, target_id, created_at)
        join employees actor on actor.id = actor_id
        where employee_id <> actor_id and created_at <= ${now}
    `.execute(db);
    await sql`
        update notifications set mail_pending = false, read = created_at < ${new Date(now - UNREAD_AGE_MS)}
    `.execute(db);
}
