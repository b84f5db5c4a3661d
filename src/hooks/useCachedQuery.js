import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { replyCached, selectCachedReply } from '../store/cache.slice.js';
import { fetchNextPage } from '../store/fetchNextPage.js';
import { selectEmployeeId } from '../store/session/session.slice.js';
import { useProfile } from './useProfile.js';

const ACCESS_LOST_CODES = ['not_found', 'not_allowed'];

// Only what a screen draws is selected, so a refresh that changes nothing causes no render.
function selectVisibleState({ currentData, error, isFetching, hasNextPage }) {
    return { currentData, error, isRetrying: Boolean(error) && isFetching, hasNextPage };
}

/** Stores `reply` for offline use. Returns the stored reply while the query has none of its own. */
function useStoredReply({ endpoint, queryArgs, reply, isAccessLost, skip }) {
    const store = useStore();
    const employeeId = useProfile().employee.id;
    const key = defaultSerializeQueryArgs({ endpointName: endpoint.name, queryArgs });

    useEffect(() => {
        const state = store.getState();
        const data = isAccessLost ? undefined : reply;
        const hasChanged =
            (data !== undefined || isAccessLost) && data !== selectCachedReply(state, key);
        if (hasChanged && selectEmployeeId(state) === employeeId) {
            store.dispatch(replyCached({ key, data }));
        }
    }, [store, employeeId, key, reply, isAccessLost]);

    const isNeeded = reply === undefined && !skip;
    return useSelector(state => (isNeeded ? selectCachedReply(state, key) : undefined));
}

/**
 * Runs an RTK Query endpoint and falls back on its last stored reply, so a screen opens at once and
 * offline. Returns {data, error, isRetrying, refetch}, which QueryView takes as `query`.
 */
export function useCachedQuery(endpoint, queryArgs, options = {}) {
    const { currentData, error, isRetrying, refetch } = endpoint.useQuery(queryArgs, {
        ...options,
        selectFromResult: selectVisibleState,
    });
    const isAccessLost = ACCESS_LOST_CODES.includes(error?.code);
    const storedReply = useStoredReply({
        endpoint,
        queryArgs,
        reply: currentData,
        isAccessLost,
        skip: options.skip,
    });
    const data = isAccessLost ? undefined : (currentData ?? storedReply);
    return { data, error, isRetrying, refetch };
}

/**
 * Like useCachedQuery, for an infinite query with cursorPaging. `data` is the items of all loaded
 * pages, `firstPage` the whole first reply, and `loadMore` fetches the next page, if any.
 */
export function useCachedPages(endpoint, queryArgs, options = {}) {
    const store = useStore();
    const { currentData, error, isRetrying, refetch, hasNextPage } = endpoint.useInfiniteQuery(
        queryArgs,
        { ...options, selectFromResult: selectVisibleState },
    );
    const isAccessLost = ACCESS_LOST_CODES.includes(error?.code);
    const storedPage = useStoredReply({
        endpoint,
        queryArgs,
        reply: currentData?.pages[0],
        isAccessLost,
        skip: options.skip,
    });
    const items = useMemo(
        () => currentData?.pages.flatMap(page => page.items) ?? storedPage?.items,
        [currentData, storedPage],
    );

    function loadMore() {
        if (hasNextPage) {
            fetchNextPage(store, {
                endpoint,
                queryArgs,
                loadedPageCount: currentData.pages.length,
            });
        }
    }

    return {
        data: isAccessLost ? undefined : items,
        firstPage: isAccessLost ? undefined : (currentData?.pages[0] ?? storedPage),
        error,
        isRetrying,
        refetch,
        hasMore: hasNextPage,
        loadMore,
    };
}
