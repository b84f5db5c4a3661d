import { correctionsApi } from '../../store/history/corrections.api.js';
import { useCachedPages, useCachedQuery } from '../useCachedQuery.js';

const NO_CORRECTIONS = [];

/** Returns the person's own pending correction requests. Most people have none and fetch no list. */
export function usePendingCorrections() {
    const { getCorrectionCounts, listOwnPendingCorrections } = correctionsApi.endpoints;
    const hasAny = useCachedQuery(getCorrectionCounts).data?.ownPendingCount > 0;
    const { data } = useCachedPages(listOwnPendingCorrections, undefined, { skip: !hasAny });
    return (hasAny && data) || NO_CORRECTIONS;
}
