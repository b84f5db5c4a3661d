import { correctionsApi } from '../../store/history/corrections.api.js';
import { useLeaveSummary } from '../leave/useLeaveSummary.js';
import { useCachedQuery } from '../useCachedQuery.js';

function buildCounts(leave, corrections) {
    const isLoaded = leave !== undefined && corrections !== undefined;
    return { leave, corrections, all: isLoaded ? leave + corrections : undefined };
}

/**
 * Returns the pending requests that are the person's `own` and those `awaitingDecision` by them, each
 * as {leave, corrections, all}. A count is undefined until it has loaded.
 */
export function usePendingCounts() {
    const leave = useLeaveSummary().data;
    const corrections = useCachedQuery(correctionsApi.endpoints.getCorrectionCounts).data;
    return {
        own: buildCounts(leave?.requestCounts.pending, corrections?.ownPendingCount),
        awaitingDecision: buildCounts(
            leave?.awaitingDecisionCount,
            corrections?.awaitingDecisionCount,
        ),
    };
}
