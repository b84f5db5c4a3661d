import { api } from '../api.js';

export const attendanceApi = api.injectEndpoints({
    endpoints: build => ({
        getAttendance: build.query({
            query: () => ({ url: '/attendance' }),
            providesTags: ['Attendance', 'People'],
        }),
    }),
});
