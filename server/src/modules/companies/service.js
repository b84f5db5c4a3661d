import { runInTransaction } from '../../database/transaction.js';
import { RequestError } from '../../errors.js';
import { disconnectRooms } from '../../realtime/emit.js';
import { getCompanyRoom } from '../../realtime/rooms.js';
import { recountLeaveRequests } from '../leave/recount.js';
import * as queries from './queries.js';

async function requireUnusedName(db, name, companyId) {
    const existingCompany = await queries.findCompanyByName(db, name);
    if (existingCompany && existingCompany.id !== companyId) {
        throw new RequestError(
            409,
            'name_taken',
            `The company "${existingCompany.name}" already exists.`,
        );
    }
}

export async function createCompany(context, { name, timezone, country, workWeek }) {
    await requireUnusedName(context.db, name);
    return queries.insertCompany(context.db, { name, timezone, country, workWeek });
}

/** Saves the settings that are not undefined. Returns {company, recountedLeaveCount}. */
export function editCompany(rootContext, companyId, { name, timezone, country, workWeek }) {
    return runInTransaction(rootContext, async context => {
        if (name !== undefined) {
            await requireUnusedName(context.db, name, companyId);
        }
        const changes = { name, timezone, country, workWeek };
        const company = await queries.updateCompany(context.db, companyId, changes);
        const recountedLeaveCount = workWeek ? await recountLeaveRequests(context, companyId) : 0;
        disconnectRooms(context, [getCompanyRoom(companyId)]);
        return { company, recountedLeaveCount };
    });
}
