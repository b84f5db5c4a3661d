// Applies socket events to cached replies, so that a busy conversation causes no requests.
import { api } from './api.js';
import { selectToken } from './session/session.slice.js';

/**
 * Calls applyEvent with a draft of the query's data. When there is no data, or applyEvent returns
 * false because the event does not suffice, `tags` are invalidated. applyEvent must be idempotent.
 */
export const patchOrInvalidate =
    ({ endpointName, args, tags }, applyEvent) =>
    async (dispatch, getState) => {
        function patchData() {
            let isComplete = false;
            dispatch(
                api.util.updateQueryData(endpointName, args, data => {
                    isComplete = applyEvent(data);
                }),
            );
            return isComplete;
        }

        // A reply in flight may be older than the event, so the event is applied again after it.
        const runningQuery = dispatch(api.util.getRunningQueryThunk(endpointName, args));
        if (runningQuery) {
            const token = selectToken(getState());
            patchData();
            await runningQuery;
            if (selectToken(getState()) !== token) {
                return;
            }
        }
        if (!patchData()) {
            dispatch(api.util.invalidateTags(tags));
        }
    };

export function findLoadedItem({ pages }, predicate) {
    return pages.flatMap(page => page.items).find(predicate);
}

export function moveItemToTop({ pages }, item) {
    for (const page of pages) {
        page.items = page.items.filter(candidate => candidate.id !== item.id);
    }
    pages[0].items.unshift(item);
}
