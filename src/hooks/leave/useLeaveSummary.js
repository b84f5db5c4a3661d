import { leaveApi } from '../../store/leave/leave.api.js';
import { useCachedQuery } from '../useCachedQuery.js';

/** The query of the signed-in person's leave types, balances and request counts. */
export function useLeaveSummary() {
    return useCachedQuery(leaveApi.endpoints.getLeaveSummary);
}
