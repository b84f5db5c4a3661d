import { toZonedDate } from '@noonbell/domain/dates.js';
import { getWeekRange } from '@noonbell/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import { useCalendarText } from '../../hooks/calendar/useCalendarText.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSheetNavigation } from '../../hooks/useSheetNavigation.js';
import AppText from '../ui/AppText.js';
import DateBlock from '../ui/DateBlock.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import AbsenceRow from './AbsenceRow.js';
import { ENTRY_APPEARANCE } from './calendarAppearance.js';

/** One member's shifts and absences in the week of date. onNavigate closes the sheet. */
export default function MemberWeek({ member, date, onNavigate }) {
    const { t } = useTranslation();
    const { timezone } = useProfile().company;
    const text = useCalendarText();
    const navigate = useSheetNavigation(onNavigate);
    const { fullName, canSchedule, shifts, absences } = member;
    const { startDate, endDate } = getWeekRange(date);

    function renderShift(shift) {
        const shiftDate = toZonedDate(shift.start, timezone);
        const editShift = () =>
            navigate('EditShift', { selector: { id: shift.id }, shift, subtitle: fullName });
        return (
            <ListRow
                key={shift.id}
                title={text.formatShiftLabel(shift)}
                subtitle={text.formatHours(shift)}
                leading={
                    <DateBlock
                        caption={text.formatDateLabel(shiftDate, 'weekdayShort')}
                        value={text.formatDate(shiftDate, 'day')}
                        tone={shiftDate === date ? 'schedule' : 'neutral'}
                    />
                }
                onPress={canSchedule ? editShift : undefined}
            />
        );
    }

    return (
        <>
            <AppText variant="captionStrong" color="textSecondary">
                {text.formatDateRange(startDate, endDate)}
            </AppText>
            <ListGroup>
                {absences.map(absence => (
                    <AbsenceRow
                        key={absence.id}
                        {...ENTRY_APPEARANCE.absence}
                        title={t('calendar.availability.absent')}
                        member={member}
                        absence={absence}
                        navigate={navigate}
                    />
                ))}
                {shifts.map(renderShift)}
                {absences.length + shifts.length === 0 && (
                    <ListRow
                        icon="calendar-check-outline"
                        tone="success"
                        title={t('calendar.availableAllWeek')}
                    />
                )}
            </ListGroup>
        </>
    );
}
