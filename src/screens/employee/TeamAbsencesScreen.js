import { getMonthRange } from '@noonbell/domain/dates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CardList from '../../components/common/CardList.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import AbsenceGrid from '../../components/leave/AbsenceGrid.js';
import TeamAbsenceRow from '../../components/leave/TeamAbsenceRow.js';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import ChipGroup from '../../components/ui/ChipGroup.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useCachedPages, useCachedQuery } from '../../hooks/useCachedQuery.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { leaveApi } from '../../store/leave/leave.api.js';
import { spacing } from '../../theme/tokens.js';
import { combineQueryStates } from '../../utils/combineQueries.js';

const renderAbsence = absence => <TeamAbsenceRow absence={absence} />;

export default function TeamAbsencesScreen() {
    const { t } = useTranslation();
    const { teams } = useProfile();
    const { formatDateLabel } = useFormat();
    const [selectedTeamId, setSelectedTeamId] = useState(null);
    const [month, setMonth] = useState(useToday().slice(0, 7));
    const [selectedDate, setSelectedDate] = useState(null);

    const team = teams.find(({ id }) => id === selectedTeamId) ?? teams[0];
    const monthFilter = { teamId: team.id, ...getMonthRange(month) };
    const dateFilter = selectedDate && {
        teamId: team.id,
        startDate: selectedDate,
        endDate: selectedDate,
    };
    const countsQuery = useCachedQuery(leaveApi.endpoints.getAbsenceCounts, monthFilter);
    const listQuery = useCachedPages(
        leaveApi.endpoints.listTeamAbsences,
        dateFilter ?? monthFilter,
    );
    const holiday = countsQuery.data?.holidays.find(({ date }) => date === selectedDate);

    function handleMonthChange(newMonth) {
        setMonth(newMonth);
        setSelectedDate(null);
    }

    const header = (
        <>
            {teams.length > 1 && (
                <ChipGroup
                    label={t('leave.team.label')}
                    options={teams.map(({ id, name }) => ({ value: id, label: name }))}
                    value={team.id}
                    onChange={setSelectedTeamId}
                />
            )}
            <AbsenceGrid
                month={month}
                counts={countsQuery.data}
                selectedDate={selectedDate}
                onMonthChange={handleMonthChange}
                onDatePress={setSelectedDate}
            />
            <SectionHeader
                title={
                    selectedDate ? formatDateLabel(selectedDate, 'long') : t('leave.team.whoIsAway')
                }
                trailing={
                    selectedDate !== null && (
                        <Button
                            variant="text"
                            label={t('leave.team.wholeMonth')}
                            onPress={() => setSelectedDate(null)}
                            style={styles.monthButton}
                        />
                    )
                }
            />
            {holiday && (
                <Banner
                    icon="flag-outline"
                    message={t('leave.team.holiday', { name: holiday.name })}
                />
            )}
        </>
    );
    return (
        <ScreenLayout title={t('leave.team.title')} subtitle={team.name} isScrollable={false}>
            <CardList
                query={{ ...listQuery, ...combineQueryStates([listQuery, countsQuery]) }}
                renderItem={renderAbsence}
                header={header}
                firstFrameItemCount={2}
                empty={
                    <EmptyMessage
                        icon="account-check-outline"
                        tone="success"
                        title={t(selectedDate ? 'leave.team.emptyDate' : 'leave.team.emptyMonth')}
                        message={t('leave.team.emptyMessage')}
                    />
                }
            />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    // The touch target overflows the heading, so the list does not move when the button appears.
    monthButton: { margin: -spacing.md, marginLeft: 0 },
});
