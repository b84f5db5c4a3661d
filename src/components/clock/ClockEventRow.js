import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import AppText from '../ui/AppText.js';
import ListRow from '../ui/ListRow.js';
import StatusPill from '../ui/StatusPill.js';
import { CLOCK_EVENT_APPEARANCE } from './clockAppearance.js';
import { describeLocation } from './describeLocation.js';

function getOriginPill(event) {
    if (event.supersededByCorrectionId) {
        return { labelKey: 'history.replaced', tone: 'neutral' };
    }
    if (event.isPending) {
        return { labelKey: 'common.status.pending', tone: 'warning' };
    }
    if (event.source === 'correction') {
        return { labelKey: 'clock.corrected', tone: 'schedule' };
    }
    return event.createdOffline ? { labelKey: 'clock.offline', tone: 'neutral' } : null;
}

/** One event with its time, location and origin. children add lines of detail. */
function ClockEventRow({ event, children }) {
    const { t } = useTranslation();
    const { formatDuration, formatTime } = useFormat();
    const { icon, tone } = CLOCK_EVENT_APPEARANCE[event.type];
    const pill = getOriginPill(event);
    const location = event.source === 'correction' ? null : describeLocation(t, event);
    const skewMinutes = Math.round(Math.abs(event.clockSkewSeconds ?? 0) / 60);
    return (
        <ListRow
            icon={icon}
            tone={event.supersededByCorrectionId ? 'neutral' : tone}
            title={t(`clock.event.${event.type}`)}
            subtitle={[formatTime(event.at), location].filter(Boolean).join(' · ')}
            trailing={pill && <StatusPill label={t(pill.labelKey)} tone={pill.tone} />}
        >
            {skewMinutes > 0 && (
                <AppText variant="captionMedium" color="warning">
                    {t('clock.clockSkew', { duration: formatDuration(skewMinutes) })}
                </AppText>
            )}
            {children}
        </ListRow>
    );
}

export default memo(ClockEventRow);
