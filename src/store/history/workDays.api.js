import { api } from '../api.js';

export const workDaysApi = api.injectEndpoints({
    endpoints: build => ({
        listWorkDays: build.query({
            query: params => ({ url: '/work-days', params }),
            providesTags: ['WorkDays'],
        }),
        getWorkDay: build.query({
            query: ({ date, employeeId }) => ({
                url: `/work-days/${date}`,
                params: { employeeId },
            }),
            providesTags: ['WorkDays'],
        }),
    }),
});
