import { api, cursorPaging } from '../api.js';

const CHANGED_TAGS = ['Corrections', 'WorkDays'];

function defineCorrectionList(build, scope, providesTags = ['Corrections']) {
    return build.infiniteQuery({
        infiniteQueryOptions: cursorPaging,
        query: ({ pageParam }) => ({ url: '/corrections', params: { scope, cursor: pageParam } }),
        providesTags,
    });
}

export const correctionsApi = api.injectEndpoints({
    endpoints: build => ({
        listOwnCorrections: defineCorrectionList(build, 'own'),
        // A clock action can make a pending request outdated.
        listOwnPendingCorrections: defineCorrectionList(build, 'own_pending', CHANGED_TAGS),
        listPendingCorrections: defineCorrectionList(build, 'awaiting_decision'),
        getCorrectionCounts: build.query({
            query: () => ({ url: '/corrections/counts' }),
            providesTags: ['Corrections'],
        }),
        getCorrection: build.query({
            query: id => ({ url: `/corrections/${id}` }),
            providesTags: ['Corrections'],
        }),
        createCorrection: build.mutation({
            query: body => ({ method: 'POST', url: '/corrections', body }),
            invalidatesTags: CHANGED_TAGS,
        }),
        decideCorrection: build.mutation({
            query: ({ id, ...body }) => ({
                method: 'POST',
                url: `/corrections/${id}/decision`,
                body,
            }),
            invalidatesTags: CHANGED_TAGS,
        }),
        cancelCorrection: build.mutation({
            query: id => ({ method: 'POST', url: `/corrections/${id}/cancel` }),
            invalidatesTags: CHANGED_TAGS,
        }),
    }),
});
