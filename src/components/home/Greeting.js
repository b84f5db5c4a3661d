import { toZonedTime } from '@noonbell/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useTimeDerivedValue, useToday } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { getFirstName } from '../../utils/names.js';
import AppText from '../ui/AppText.js';

function getPartOfDay(time) {
    if (time < '05:00' || time >= '19:00') {
        return 'evening';
    }
    return time < '12:00' ? 'morning' : 'afternoon';
}

export default function Greeting() {
    const { t } = useTranslation();
    const { company, employee } = useProfile();
    const { formatDateLabel } = useFormat();
    const today = useToday();
    const partOfDay = useTimeDerivedValue(nowMs =>
        getPartOfDay(toZonedTime(nowMs, company.timezone)),
    );
    return (
        <>
            <AppText variant="caption" color="textSecondary">
                {formatDateLabel(today, 'long')}
            </AppText>
            <AppText variant="title">
                {t(`home.greeting.${partOfDay}`, { name: getFirstName(employee.fullName) })}
            </AppText>
        </>
    );
}
