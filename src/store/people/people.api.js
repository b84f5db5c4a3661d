import { api, cursorPaging } from '../api.js';

export const peopleApi = api.injectEndpoints({
    endpoints: build => ({
        listPeople: build.infiniteQuery({
            infiniteQueryOptions: cursorPaging,
            query: ({ queryArg, pageParam }) => ({
                url: '/people',
                params: { ...queryArg, cursor: pageParam },
            }),
            providesTags: ['People'],
        }),
    }),
});
