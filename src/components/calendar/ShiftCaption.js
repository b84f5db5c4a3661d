import { toZonedDate, toZonedTime } from '@noonbell/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { useNextShift } from '../../hooks/calendar/useNextShift.js';
import { useToday } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import AppText from '../ui/AppText.js';

/** Says when the running shift ends, or when today's next one starts. */
export default function ShiftCaption() {
    const { t } = useTranslation();
    const { timezone } = useProfile().company;
    const { currentShift, nextShift } = useNextShift();
    const today = useToday();
    const startsToday = nextShift && toZonedDate(nextShift.start, timezone) === today;
    if (!currentShift && !startsToday) {
        return null;
    }
    return (
        <AppText variant="caption" color="textSecondary">
            {currentShift
                ? t('calendar.shiftEnds', { time: toZonedTime(currentShift.end, timezone) })
                : t('calendar.shiftStarts', { time: toZonedTime(nextShift.start, timezone) })}
        </AppText>
    );
}
