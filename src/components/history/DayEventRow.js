import { toZonedDate } from '@noonbell/domain/dates.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile.js';
import ClockEventRow from '../clock/ClockEventRow.js';
import AppText from '../ui/AppText.js';

// About one metre.
const COORDINATE_DECIMALS = 5;

/** An event of the work day `date`, with its coordinates. */
function DayEventRow({ date, event }) {
    const { t } = useTranslation();
    const { timezone } = useProfile().company;
    const { at, lat, lng } = event;
    return (
        <ClockEventRow event={event}>
            {toZonedDate(at, timezone) > date && (
                <AppText variant="captionMedium" color="brand">
                    {t('history.nextDay')}
                </AppText>
            )}
            {lat !== null && (
                <AppText variant="caption" color="textSecondary" selectable>
                    {[lat, lng].map(degrees => degrees.toFixed(COORDINATE_DECIMALS)).join(', ')}
                </AppText>
            )}
        </ClockEventRow>
    );
}

export default memo(DayEventRow);
