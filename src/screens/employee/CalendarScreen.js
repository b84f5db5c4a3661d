import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AddMenuSheet from '../../components/calendar/AddMenuSheet.js';
import CalendarBody from '../../components/calendar/CalendarBody.js';
import CalendarControls from '../../components/calendar/CalendarControls.js';
import CopyWeekDialog from '../../components/calendar/CopyWeekDialog.js';
import EntrySheet from '../../components/calendar/EntrySheet.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import { useToday } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';

/**
 * Holds the selected date, which follows today while it is null. Each navigation with a date calls
 * jumpToDate, which also increments jumpCount.
 */
function useSelectedDate(params) {
    const today = useToday();
    const [selectedDate, selectDate] = useState(params?.date ?? null);
    const [appliedParams, setAppliedParams] = useState(params);
    const [jumpCount, setJumpCount] = useState(0);

    function jumpToDate(date) {
        selectDate(date);
        setJumpCount(jumpCount + 1);
    }

    if (params?.date && params !== appliedParams) {
        setAppliedParams(params);
        jumpToDate(params.date);
    }
    return { date: selectedDate ?? today, jumpCount, jumpToDate, selectDate };
}

/** Route params: {date?}, the day to show. */
export default function CalendarScreen({ route }) {
    const { t } = useTranslation();
    const { employee, teams, isManager } = useProfile();
    const { date, jumpCount, jumpToDate, selectDate } = useSelectedDate(route.params);
    const [view, setView] = useState('week');
    const [selectedTeamId, setSelectedTeamId] = useState(employee.teamId);
    const [selectedEntry, setSelectedEntry] = useState(null);
    const [overlay, setOverlay] = useState(null);
    const closeOverlay = () => setOverlay(null);

    // The person can be moved out of the selected team while this tab is mounted.
    const isSelectionValid =
        selectedTeamId === null || teams.some(team => team.id === selectedTeamId);
    const teamId = isSelectionValid ? selectedTeamId : employee.teamId;

    const todayAction = {
        icon: 'calendar-today',
        label: t('calendar.goToToday'),
        onPress: () => jumpToDate(null),
    };
    const addAction = {
        icon: 'plus',
        label: t('calendar.add'),
        onPress: () => setOverlay('addMenu'),
    };
    return (
        <ScreenLayout
            title={t('common.tabs.Calendar')}
            actions={isManager ? [todayAction, addAction] : [todayAction]}
            isScrollable={false}
        >
            <CalendarBody
                // A jump starts at the top of the list.
                key={jumpCount}
                controls={
                    <CalendarControls
                        view={view}
                        teamId={teamId}
                        onViewChange={setView}
                        onTeamChange={setSelectedTeamId}
                    />
                }
                view={view}
                teamId={teamId}
                date={date}
                emptyMessage={t(
                    isManager ? 'calendar.emptyWeek.manager' : 'calendar.emptyWeek.employee',
                )}
                onDateChange={selectDate}
                onSelectEntry={setSelectedEntry}
            />
            {selectedEntry && (
                <EntrySheet
                    entry={selectedEntry}
                    teamId={teamId}
                    onClose={() => setSelectedEntry(null)}
                />
            )}
            {overlay === 'addMenu' && (
                <AddMenuSheet
                    teamId={teamId}
                    date={date}
                    onCopyWeek={() => setOverlay('copyWeek')}
                    onClose={closeOverlay}
                />
            )}
            {overlay === 'copyWeek' && (
                <CopyWeekDialog teamId={teamId} date={date} onClose={closeOverlay} />
            )}
        </ScreenLayout>
    );
}
