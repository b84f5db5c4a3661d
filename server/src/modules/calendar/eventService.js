import { isDeepStrictEqual } from 'node:util';
import { getEventInterval } from '@noonbell/domain/schedule.js';
import { runInTransaction } from '../../database/transaction.js';
import { NotFoundError } from '../../errors.js';
import { assertTeamVisible, listActorTeamIds } from '../people/teamAccess.js';
import { announceEventChange } from './announcements.js';
import * as queries from './eventQueries.js';

function buildEventFields(input, timezone) {
    return { title: input.title, allDay: input.allDay, ...getEventInterval(input, timezone) };
}

async function requireEvent(transaction, actor, id) {
    const event = await queries.lockEvent(
        transaction,
        await listActorTeamIds(transaction, actor),
        id,
    );
    if (!event) {
        throw new NotFoundError('Event');
    }
    return event;
}

export function updateEvent(rootContext, actor, input) {
    return runInTransaction(rootContext, async context => {
        const storedEvent = await requireEvent(context.db, actor, input.id);
        const event = { ...storedEvent, ...buildEventFields(input, actor.timezone) };
        if (!isDeepStrictEqual(event, storedEvent)) {
            await queries.updateEvent(context.db, event);
            await announceEventChange(context, actor, { kind: 'event_changed', event });
        }
        return event;
    });
}

/** A repeated id updates the event, so a form that was edited after a lost reply loses nothing. */
export function createEvent(rootContext, actor, input) {
    return runInTransaction(rootContext, async context => {
        const { id, teamId } = input;
        assertTeamVisible(await listActorTeamIds(context.db, actor), teamId);
        const event = {
            id,
            teamId,
            createdBy: actor.id,
            ...buildEventFields(input, actor.timezone),
        };
        if (!(await queries.insertEvent(context.db, event))) {
            return updateEvent(context, actor, input);
        }
        await announceEventChange(context, actor, { kind: 'event_added', event });
        return event;
    });
}

export function deleteEvent(rootContext, actor, id) {
    return runInTransaction(rootContext, async context => {
        const event = await requireEvent(context.db, actor, id);
        await queries.deleteEvent(context.db, id);
        await announceEventChange(context, actor, { kind: 'event_removed', event });
        return { ok: true };
    });
}
