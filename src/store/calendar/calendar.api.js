import { api, cursorPaging } from '../api.js';

const SHIFT_TAGS = ['Calendar', 'Attendance'];

/** selector is {id} for one shift, or {teamId, start, end, label} for a group. */
function buildShiftRequest(method, { id, ...groupKey }) {
    return id
        ? { method, url: `/shifts/${id}` }
        : { method, url: '/shift-group', params: groupKey };
}

function buildEndpoints(build) {
    const buildQuery = url =>
        build.query({ query: params => ({ url, params }), providesTags: ['Calendar'] });
    const buildPagedQuery = url =>
        build.infiniteQuery({
            infiniteQueryOptions: cursorPaging,
            query: ({ queryArg, pageParam }) => ({
                url,
                params: { ...queryArg, cursor: pageParam },
            }),
            providesTags: ['Calendar', 'People'],
        });
    const buildShiftMutation = query => build.mutation({ query, invalidatesTags: SHIFT_TAGS });
    const buildEventMutation = query => build.mutation({ query, invalidatesTags: ['Calendar'] });

    return {
        getDaySummaries: buildQuery('/calendar/days'),
        listUpcomingShifts: buildQuery('/shifts/upcoming'),
        getAgenda: buildPagedQuery('/calendar/agenda'),
        listCalendarMembers: buildPagedQuery('/calendar/members'),
        getShiftGroup: buildPagedQuery('/shift-group'),

        createShifts: buildShiftMutation(body => ({ method: 'POST', url: '/shifts', body })),
        copyPreviousWeek: buildShiftMutation(body => ({
            method: 'POST',
            url: '/shifts/copy-week',
            body,
        })),
        updateShifts: buildShiftMutation(({ selector, ...body }) => ({
            ...buildShiftRequest('PUT', selector),
            body,
        })),
        deleteShifts: buildShiftMutation(selector => buildShiftRequest('DELETE', selector)),

        createCalendarEvent: buildEventMutation(body => ({
            method: 'POST',
            url: '/calendar-events',
            body,
        })),
        updateCalendarEvent: buildEventMutation(({ id, ...body }) => ({
            method: 'PUT',
            url: `/calendar-events/${id}`,
            body,
        })),
        deleteCalendarEvent: buildEventMutation(id => ({
            method: 'DELETE',
            url: `/calendar-events/${id}`,
        })),
    };
}

export const calendarApi = api.injectEndpoints({ endpoints: buildEndpoints });
