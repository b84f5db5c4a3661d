// Builds the records that the clock API stores and returns.
import { getClockStatus, measureClockSkewSeconds } from './clock.js';
import { toIsoString } from './dates.js';

/**
 * Returns the events of an accepted action. outcome is the result of evaluateClockAction. The event
 * that was tapped keeps action.id; an implied break_end gets its id from generateId.
 */
export function buildClockEvents(action, outcome, { now, generateId }) {
    // The tap time of a queued action says nothing about the device clock at sending.
    const deviceSentAt = action.sentAt ?? (action.createdOffline ? now : action.at);
    return outcome.types.map(type => ({
        id: type === action.type ? action.id : generateId(),
        type,
        at: outcome.at,
        deviceAt: action.at,
        receivedAt: toIsoString(now),
        clockSkewSeconds: measureClockSkewSeconds(deviceSentAt, now),
        createdOffline: action.createdOffline,
        lat: action.lat,
        lng: action.lng,
        accuracyM: action.accuracyM,
        locationStatus: action.locationStatus ?? (action.lat === null ? 'unavailable' : 'precise'),
        source: 'app',
    }));
}

export function buildClockSnapshot({ revision, events }, now) {
    const { state } = getClockStatus(events, now);
    return { state, revision, serverTime: toIsoString(now), events };
}
