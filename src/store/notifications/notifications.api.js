import { api, cursorPaging } from '../api.js';
import { callWithToken } from '../session/authorizedCall.js';

const INBOX_PAGE_SIZE = 30;

/** Returns an onQueryStarted that applies updateData(data, args) at once and undoes it on failure. */
function createOptimisticUpdate(endpointName, updateData) {
    return (args, { dispatch, queryFulfilled }) => {
        const patch = dispatch(
            api.util.updateQueryData(endpointName, undefined, data => updateData(data, args)),
        );
        queryFulfilled.catch(patch.undo);
    };
}

/** Marks the loaded inbox items that match predicate as read, and lowers the unread count. */
export function markLoadedItemsRead({ pages }, predicate) {
    for (const item of pages.flatMap(page => page.items)) {
        if (!item.read && predicate(item)) {
            item.read = true;
            pages[0].unreadCount -= 1;
        }
    }
}

async function saveCategorySetting({ category, isEnabled }, { dispatch, extra }) {
    const { push } = extra.services;
    try {
        await dispatch(callWithToken(() => push.setCategoryEnabled(category, isEnabled)));
        return { data: null };
    } catch (error) {
        return { error: { code: error.code } };
    }
}

export const notificationsApi = api.injectEndpoints({
    endpoints: build => ({
        listNotifications: build.infiniteQuery({
            infiniteQueryOptions: cursorPaging,
            query: ({ pageParam }) => ({
                url: '/notifications',
                params: { cursor: pageParam, limit: INBOX_PAGE_SIZE },
            }),
            providesTags: ['Notifications'],
        }),
        markNotificationRead: build.mutation({
            query: id => ({ method: 'POST', url: `/notifications/${id}/read` }),
            onQueryStarted: createOptimisticUpdate('listNotifications', (inbox, id) =>
                markLoadedItemsRead(inbox, item => item.id === id),
            ),
            invalidatesTags: ['Notifications'],
        }),
        markAllNotificationsRead: build.mutation({
            query: () => ({ method: 'POST', url: '/notifications/read' }),
            onQueryStarted: createOptimisticUpdate('listNotifications', inbox => {
                markLoadedItemsRead(inbox, () => true);
                inbox.pages[0].unreadCount = 0;
            }),
            invalidatesTags: ['Notifications'],
        }),
        getNotificationSettings: build.query({
            query: () => ({ url: '/notification-settings' }),
            providesTags: ['NotificationSettings'],
        }),
        setCategoryEnabled: build.mutation({
            queryFn: saveCategorySetting,
            onQueryStarted: createOptimisticUpdate(
                'getNotificationSettings',
                (settings, { category, isEnabled }) => {
                    settings[category] = isEnabled;
                },
            ),
            invalidatesTags: ['NotificationSettings'],
        }),
    }),
});
