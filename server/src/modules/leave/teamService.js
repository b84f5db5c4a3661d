import { groupItems } from '@noonbell/domain/lists.js';
import {
    assertTeamVisible,
    includesDirectReports,
    listActorTeamIds,
} from '../people/teamAccess.js';
import { listHolidays } from './absences.js';
import { buildLeavePage } from './paging.js';
import * as queries from './teamQueries.js';

async function resolveFilter(db, actor, query) {
    assertTeamVisible(await listActorTeamIds(db, actor), query.teamId);
    return { ...query, managerId: includesDirectReports(actor, query.teamId) ? actor.id : null };
}

export async function listTeamAbsences({ db }, actor, query) {
    const filter = await resolveFilter(db, actor, query);
    const rows = await queries.listTeamAbsences(db, { ...filter, limit: query.limit + 1 });
    return buildLeavePage(rows, query.limit);
}

export async function getAbsenceCounts({ db }, actor, query) {
    const filter = await resolveFilter(db, actor, query);
    const [days, holidays] = await Promise.all([
        queries.countTeamAbsencesByDate(db, filter),
        listHolidays(db, actor.companyId, query),
    ]);
    return { days, holidays };
}

/** Adds `overlap` to each request: who else in the requester's team is away during it. */
export async function addOverlaps(db, requests) {
    const rows = [];
    for (const [teamId, teamRequests] of groupItems(requests, request => request.teamId)) {
        rows.push(...(await queries.listOverlappingAbsences(db, teamId, teamRequests)));
    }
    return requests.map(request => {
        const absences = rows.filter(row => row.requestId === request.id);
        const colleagueCount = absences[0]?.colleagueCount ?? 0;
        return { ...request, overlap: { colleagueCount, absences } };
    });
}
