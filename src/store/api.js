import { createApi } from '@reduxjs/toolkit/query/react';
import { sendRequest } from './session/authorizedCall.js';

/** Every query provides at least one tag. A sync invalidates all; `data:changed` names some. */
export const TAG_TYPES = [
    'Attendance',
    'Calendar',
    'Conversations',
    'Corrections',
    'Documents',
    'Leave',
    'Messages',
    'NotificationSettings',
    'Notifications',
    'People',
    'Projects',
    'Tasks',
    'WorkDays',
];

async function executeBaseQuery(request, { dispatch }) {
    try {
        return { data: await dispatch(sendRequest(request)) };
    } catch (error) {
        return { error: { status: error.status, code: error.code, body: error.body } };
    }
}

/** Features add their endpoints with api.injectEndpoints. */
export const api = createApi({
    baseQuery: executeBaseQuery,
    tagTypes: TAG_TYPES,
    refetchOnMountOrArgChange: true,
    endpoints: () => ({}),
});

/** The infiniteQueryOptions of an endpoint that replies with {items, nextCursor}. */
export const cursorPaging = {
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
};
