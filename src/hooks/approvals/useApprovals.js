import { correctionsApi } from '../../store/history/corrections.api.js';
import { leaveApi } from '../../store/leave/leave.api.js';
import { combineQueryStates } from '../../utils/combineQueries.js';
import { useCachedPages } from '../useCachedQuery.js';

/** Returns the items of sources in order. A source that has more to load hides those after it. */
function listLoadedItems(sources) {
    const items = [];
    for (const { source, data, error, hasMore } of sources) {
        items.push(...(data ?? []).map(request => ({ id: request.id, source, request })));
        if (!error && (hasMore || data === undefined)) {
            break;
        }
    }
    return items;
}

/**
 * Returns one paged query of the requests awaiting the manager, whose items are {id, source, request}.
 * filter is 'all' or a source: 'leave' or 'corrections'.
 */
export function useApprovals(filter) {
    const leaveQuery = useCachedPages(leaveApi.endpoints.listLeaveApprovals);
    const correctionsQuery = useCachedPages(correctionsApi.endpoints.listPendingCorrections);
    const sources = [
        { source: 'leave', ...leaveQuery },
        { source: 'corrections', ...correctionsQuery },
    ].filter(({ source }) => filter === 'all' || filter === source);

    const items = listLoadedItems(sources);
    const isLoaded = items.length > 0 || sources.every(({ data }) => data !== undefined);
    return {
        ...combineQueryStates(sources),
        data: isLoaded ? items : undefined,
        loadMore: () => sources.find(({ hasMore }) => hasMore)?.loadMore(),
    };
}
