import { api, cursorPaging } from '../api.js';
import { callWithToken } from '../session/authorizedCall.js';

const APPROVALS_PAGE_SIZE = 20;
// The server announces a colleague's leave under 'Calendar' only.
const ABSENCE_TAGS = ['Leave', 'Calendar'];

function defineList(build, url, { tags, limit }) {
    return build.infiniteQuery({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg, pageParam }) => ({
            url,
            params: { ...queryArg, limit, cursor: pageParam },
        }),
        providesTags: tags,
    });
}

export const leaveApi = api.injectEndpoints({
    endpoints: build => ({
        getLeaveSummary: build.query({
            query: () => ({ url: '/leave-summary' }),
            providesTags: ['Leave'],
        }),
        getLeaveCalendar: build.query({
            query: params => ({ url: '/leave-calendar', params }),
            providesTags: ABSENCE_TAGS,
        }),
        getLeaveRequest: build.query({
            query: id => ({ url: `/leave-requests/${id}` }),
            providesTags: ABSENCE_TAGS,
        }),
        getAbsenceCounts: build.query({
            query: params => ({ url: '/absence-counts', params }),
            providesTags: ABSENCE_TAGS,
        }),
        listLeaveRequests: defineList(build, '/leave-requests', { tags: ['Leave'] }),
        listLeaveApprovals: defineList(build, '/leave-approvals', {
            tags: ABSENCE_TAGS,
            limit: APPROVALS_PAGE_SIZE,
        }),
        listTeamAbsences: defineList(build, '/absences', { tags: ABSENCE_TAGS }),
        createLeaveRequest: build.mutation({
            query: body => ({ method: 'POST', url: '/leave-requests', body }),
            invalidatesTags: ABSENCE_TAGS,
        }),
        cancelLeaveRequest: build.mutation({
            query: id => ({ method: 'POST', url: `/leave-requests/${id}/cancel` }),
            invalidatesTags: ABSENCE_TAGS,
        }),
        decideLeaveRequest: build.mutation({
            query: ({ id, ...body }) => ({
                method: 'POST',
                url: `/leave-requests/${id}/decision`,
                body,
            }),
            invalidatesTags: ABSENCE_TAGS,
        }),
    }),
});

/** Creates a request and returns it. attachment is a result of filePicker.pickAttachment, or null. */
export const sendLeaveRequest =
    ({ attachment, ...fields }) =>
    async (dispatch, _getState, { services }) => {
        if (!attachment) {
            return dispatch(leaveApi.endpoints.createLeaveRequest.initiate(fields)).unwrap();
        }
        const url = `${services.settings.apiUrl}/leave-requests/with-attachment`;
        const request = await dispatch(
            callWithToken(token => services.files.upload({ url, token, fields, file: attachment })),
        );
        dispatch(api.util.invalidateTags(ABSENCE_TAGS));
        return request;
    };
