import { addDays, getWeekStart } from '@noonbell/domain/dates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '../../components/common/QueryView.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import TimezoneNote from '../../components/common/TimezoneNote.js';
import WeekSummaryCard from '../../components/history/WeekSummaryCard.js';
import WorkDayList from '../../components/history/WorkDayList.js';
import Button from '../../components/ui/Button.js';
import { useWorkWeek } from '../../hooks/history/useWorkWeek.js';
import { useToday } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useServices } from '../../services/ServicesContext.js';

/** Shows one's own history, or with the params {employeeId, fullName} a team member's. */
export default function TimeHistoryScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices();
    const { employee } = useProfile();
    const today = useToday();
    const { employeeId = employee.id, fullName } = route.params ?? {};
    const isOwn = employeeId === employee.id;
    const person = isOwn ? {} : { employeeId, fullName };

    const [weekStart, setWeekStart] = useState(getWeekStart(today));
    const [isPickingDate, setIsPickingDate] = useState(false);
    const query = useWorkWeek(weekStart, person.employeeId);
    const historyStartDate = query.data?.historyStartDate;
    const isFirstWeek = historyStartDate !== undefined && weekStart <= historyStartDate;
    const isCurrentWeek = weekStart >= getWeekStart(today);

    function handleDatePicked(date) {
        setIsPickingDate(false);
        setWeekStart(getWeekStart(date));
    }

    const pickDateAction = {
        icon: 'calendar-search',
        label: t('history.goToDate'),
        isDisabled: isFirstWeek && isCurrentWeek,
        onPress: () => setIsPickingDate(true),
    };
    return (
        <ScreenLayout
            title={t('history.title')}
            subtitle={person.fullName}
            actions={[pickDateAction]}
            onRefresh={query.refetch}
        >
            <WeekSummaryCard
                weekStart={weekStart}
                week={query.data}
                onPrevious={isFirstWeek ? null : () => setWeekStart(addDays(weekStart, -7))}
                onNext={isCurrentWeek ? null : () => setWeekStart(addDays(weekStart, 7))}
            />
            <TimezoneNote />
            <QueryView query={query} skeletonRowCount={3}>
                {week => <WorkDayList week={week} {...person} />}
            </QueryView>
            {isOwn && (
                <>
                    <Button
                        variant="tonal"
                        icon="pencil-outline"
                        label={t('clock.requestCorrection')}
                        onPress={() =>
                            navigation.navigate('Correction', {
                                date: isCurrentWeek ? today : weekStart,
                            })
                        }
                    />
                    <Button
                        variant="text"
                        label={t('history.myCorrections')}
                        onPress={() => navigation.navigate('Corrections')}
                    />
                </>
            )}
            {isPickingDate && (
                <DateTimePicker
                    mode="date"
                    title={t('history.goToDate')}
                    value={isCurrentWeek ? today : addDays(weekStart, 6)}
                    minimumDate={historyStartDate}
                    maximumDate={today}
                    onConfirm={handleDatePicked}
                    onCancel={() => setIsPickingDate(false)}
                />
            )}
        </ScreenLayout>
    );
}
