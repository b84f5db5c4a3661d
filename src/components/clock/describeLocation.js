/** Returns "location saved", "no location" or similar, in lowercase. */
export function summarizeLocation(t, event) {
    if (event.isLocating) {
        return t('clock.location.locating');
    }
    return t(`clock.location.${event.lat === null ? 'none' : event.locationStatus}`);
}

/** Adds the accuracy of the fix, or the reason for having none, to the summary. */
export function describeLocation(t, event) {
    const summary = summarizeLocation(t, event);
    if (event.isLocating) {
        return summary;
    }
    if (event.lat === null) {
        return `${summary} (${t(`clock.location.reason.${event.locationStatus}`)})`;
    }
    if (event.accuracyM === null) {
        return summary;
    }
    return `${summary} (${t('clock.location.accuracy', { meters: Math.round(event.accuracyM) })})`;
}
