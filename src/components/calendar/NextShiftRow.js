import { toZonedDate } from '@noonbell/domain/dates.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCalendarText } from '../../hooks/calendar/useCalendarText.js';
import { useNextShift } from '../../hooks/calendar/useNextShift.js';
import { useToday } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import ListRow from '../ui/ListRow.js';
import { ENTRY_APPEARANCE } from './calendarAppearance.js';

export default function NextShiftRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { timezone } = useProfile().company;
    const { formatHours, formatRelativeDate } = useCalendarText();
    const { isLoaded, nextShift } = useNextShift();
    const today = useToday();
    const date = nextShift ? toZonedDate(nextShift.start, timezone) : today;
    const fallbackKey = isLoaded ? 'calendar.noNextShift' : 'calendar.nextShiftHint';
    return (
        <ListRow
            {...ENTRY_APPEARANCE.shift}
            title={t('calendar.nextShift')}
            subtitle={
                nextShift
                    ? `${formatRelativeDate(date)}, ${formatHours(nextShift)}`
                    : t(fallbackKey)
            }
            onPress={() => navigation.navigate('Tabs', { screen: 'Calendar', params: { date } })}
        />
    );
}
