import { liveTimelinesSlice, timelineReceived } from './liveTimelines.slice.js';

function registerEffects({ dispatch, services }) {
    services.realtime.subscribe('attendance:changed', payload =>
        dispatch(timelineReceived(payload)),
    );
}

export const attendanceFeature = { slices: [liveTimelinesSlice], registerEffects };
