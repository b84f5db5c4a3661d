import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import AppText from '../ui/AppText.js';
import { summarizeLocation } from './describeLocation.js';

const CAPTIONS_BY_STATE = {
    off: { eventType: 'out', labelKey: 'clock.outAt' },
    working: { eventType: 'in', labelKey: 'clock.inAt' },
    on_break: { eventType: 'break_start', labelKey: 'clock.breakSince' },
};

/** Says when the current state began, and whether that event has a location. */
export default function ClockCaption({ state, dayEvents }) {
    const { t } = useTranslation();
    const { formatTime } = useFormat();
    const { eventType, labelKey } = CAPTIONS_BY_STATE[state];
    const event = dayEvents.findLast(({ type }) => type === eventType);
    return (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
            {event
                ? `${t(labelKey, { time: formatTime(event.at) })} · ${summarizeLocation(t, event)}`
                : t('clock.notStarted')}
        </AppText>
    );
}

const styles = StyleSheet.create({
    caption: { flexShrink: 1 },
});
