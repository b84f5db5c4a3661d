import { act, renderHook } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { useCachedPages } from '../../../src/hooks/useCachedQuery.js';
import { ProfileContext } from '../../../src/hooks/useProfile.js';
import { notificationsApi } from '../../../src/store/notifications/notifications.api.js';
import { selectProfile } from '../../../src/store/session/session.slice.js';
import { advanceTime, flushRendering } from '../../support/app/renderApp.js';
import { startStore } from '../../support/app/startStore.js';
import { createFakeServices } from '../../support/fakeServices.js';

const ROUTE = 'GET /notifications';
const REPLY_DELAY_MS = 1000;

/** Renders an endless list with one item per page. An item's id is the index of its page. */
async function renderPagedQuery() {
    const services = createFakeServices();
    const { api } = services;
    const store = await startStore(services, api.users.employee);
    api.addRoute(ROUTE, ({ query }) => {
        const pageIndex = Number(query.cursor ?? 0);
        return { items: [{ id: pageIndex }], nextCursor: String(pageIndex + 1), unreadCount: 0 };
    });
    const wrapper = ({ children }) => (
        <StoreProvider store={store}>
            <ProfileContext value={selectProfile(store.getState())}>{children}</ProfileContext>
        </StoreProvider>
    );
    const usePagedQuery = jest.fn(useCachedPages);
    const { result } = renderHook(
        () => usePagedQuery(notificationsApi.endpoints.listNotifications),
        { wrapper },
    );
    await flushRendering();
    return {
        api,
        result,
        usePagedQuery,
        listItemIds: () => result.current.data.map(item => item.id),
    };
}

test('a refresh that changes nothing causes no render', async () => {
    const { api, result, usePagedQuery } = await renderPagedQuery();
    const requestCount = api.listRequests(ROUTE).length;
    usePagedQuery.mockClear();

    await act(() => result.current.refetch());
    await flushRendering();

    expect(api.listRequests(ROUTE)).toHaveLength(requestCount + 1);
    expect(usePagedQuery).not.toHaveBeenCalled();
});

test('a page that is requested during a refresh loads after it', async () => {
    const { api, result, listItemIds } = await renderPagedQuery();
    api.injectFault(ROUTE, { delayMs: REPLY_DELAY_MS });
    result.current.refetch();

    result.current.loadMore();
    await advanceTime(2 * REPLY_DELAY_MS);

    expect(listItemIds()).toEqual([0, 1]);
});

test('a second request for a page that is loading adds no further page', async () => {
    const { api, result, listItemIds } = await renderPagedQuery();
    api.injectFault(ROUTE, { delayMs: REPLY_DELAY_MS });
    result.current.loadMore();
    await flushRendering();

    result.current.loadMore();
    await advanceTime(2 * REPLY_DELAY_MS);

    expect(listItemIds()).toEqual([0, 1]);
});

test.each([
    ['is not requested again at once', 0, [0]],
    ['loads when it is requested a few seconds later', 5000, [0, 1]],
])('a page that failed %s', async (_title, pauseMs, expectedIds) => {
    const { api, result, listItemIds } = await renderPagedQuery();
    api.injectFault(ROUTE, { isReplyLost: true });
    result.current.loadMore();
    await flushRendering();
    await advanceTime(pauseMs);

    result.current.loadMore();
    await flushRendering();

    expect(listItemIds()).toEqual(expectedIds);
});
