import { toZonedDate, toZonedTime } from '@noonbell/domain/dates.js';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useTimeDerivedValue } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import AppText from '../ui/AppText.js';

function hasSameWallClock(nowMs, timezone) {
    const companyWallClock = `${toZonedDate(nowMs, timezone)} ${toZonedTime(nowMs, timezone)}`;
    return companyWallClock === format(nowMs, 'yyyy-MM-dd HH:mm');
}

/** Names the company's time zone when the phone's differs. */
export default function TimezoneNote() {
    const { t } = useTranslation();
    const { timezone } = useProfile().company;
    const isSameZone = useTimeDerivedValue(nowMs => hasSameWallClock(nowMs, timezone));
    if (isSameZone) {
        return null;
    }
    const city = timezone.split('/').at(-1).replaceAll('_', ' ');
    return (
        <AppText variant="caption" color="textSecondary" isCentered>
            {t('clock.companyTimezone', { city })}
        </AppText>
    );
}
