import { getAbsencePart } from '@noonbell/domain/absences.js';
import { getIsoWeekday } from '@noonbell/domain/dates.js';
import { getYear, getYearRange } from '@noonbell/domain/leave.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { leaveApi } from '../../store/leave/leave.api.js';
import { spacing } from '../../theme/tokens.js';
import MonthGrid from '../common/MonthGrid.js';
import AppText from '../ui/AppText.js';
import RangeDay from './RangeDay.js';

/** A month that shows the selected range, the holidays and the person's other requests. */
function RangeGrid({ month, startDate, endDate, caption, onMonthChange, onDatePress }) {
    const { t } = useTranslation();
    const { formatDateLabel } = useFormat();
    const { workWeek } = useProfile().company;
    const today = useToday();
    const { data: calendar } = useCachedQuery(
        leaveApi.endpoints.getLeaveCalendar,
        getYearRange(getYear(month)),
    );

    function renderDay(date) {
        const holiday = calendar?.holidays.find(candidate => candidate.date === date);
        const isRequested = calendar?.absences.some(absence => getAbsencePart(absence, date));
        const isSelected = date >= startDate && date <= endDate;
        const labels = [
            formatDateLabel(date, 'long'),
            holiday?.name,
            isRequested && t('leave.form.alreadyRequested'),
            isSelected && t('leave.selected'),
        ];
        return (
            <RangeDay
                date={date}
                label={labels.filter(Boolean).join(', ')}
                isFirst={date === startDate}
                isLast={date === endDate}
                isSelected={isSelected}
                isToday={date === today}
                isDayOff={Boolean(holiday) || !workWeek.includes(getIsoWeekday(date))}
                isHoliday={Boolean(holiday)}
                isRequested={Boolean(isRequested)}
                onPress={onDatePress}
            />
        );
    }

    return (
        <MonthGrid month={month} onMonthChange={onMonthChange} renderDay={renderDay}>
            <AppText variant="caption" color="textSecondary" isCentered style={styles.caption}>
                {caption}
            </AppText>
        </MonthGrid>
    );
}

export default memo(RangeGrid);

const styles = StyleSheet.create({
    caption: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
