import { createSlice } from '@reduxjs/toolkit';

/**
 * The latest `attendance:changed` payload of each employee, by id. It is kept apart from the reply of
 * GET /attendance, so a reply that was read before an event cannot overwrite that event.
 */
export const liveTimelinesSlice = createSlice({
    name: 'liveTimelines',
    initialState: {},
    reducers: {
        timelineReceived(timelines, { payload: { employeeId, revision, events } }) {
            if (revision > (timelines[employeeId]?.revision ?? 0)) {
                timelines[employeeId] = { revision, events };
            }
        },
    },
    selectors: { selectLiveTimelines: timelines => timelines },
});

export const { timelineReceived } = liveTimelinesSlice.actions;
export const { selectLiveTimelines } = liveTimelinesSlice.selectors;
