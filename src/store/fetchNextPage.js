// A list at its end asks for the next page after every render, including that of a failure.
const RETRY_INTERVAL_MS = 3000;

function waitForStateChange(store) {
    return new Promise(resolve => {
        const unsubscribe = store.subscribe(() => {
            unsubscribe();
            resolve();
        });
    });
}

/** Fetches the page after the first loadedPageCount of an infinite query, unless it has arrived since. */
export async function fetchNextPage(store, { endpoint, queryArgs, loadedPageCount }) {
    const getQueryState = () => endpoint.select(queryArgs)(store.getState());
    // RTK Query ignores a request for a page while another request of the query is running.
    while (getQueryState().isLoading) {
        await waitForStateChange(store);
    }
    const { data, error, startedTimeStamp } = getQueryState();
    const hasJustFailed = error && Date.now() - startedTimeStamp < RETRY_INTERVAL_MS;
    if (!hasJustFailed && data?.pages.length === loadedPageCount) {
        store.dispatch(endpoint.initiate(queryArgs, { direction: 'forward', subscribe: false }));
    }
}
