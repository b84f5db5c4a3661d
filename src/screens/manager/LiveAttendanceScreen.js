import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AttendanceRow from '../../components/attendance/AttendanceRow.js';
import { filterRows } from '../../components/attendance/attendanceStatuses.js';
import AttendanceSummary from '../../components/attendance/AttendanceSummary.js';
import CardList from '../../components/common/CardList.js';
import PeopleSearchField from '../../components/common/PeopleSearchField.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import TimezoneNote from '../../components/common/TimezoneNote.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import { useAttendance } from '../../hooks/attendance/useAttendance.js';
import { useFormat } from '../../hooks/useFormat.js';
import { spacing } from '../../theme/tokens.js';

const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;

function normalizeName(text) {
    return text.normalize('NFD').replace(COMBINING_MARKS_PATTERN, '').toLowerCase();
}

/** People who have not arrived come first; the others keep their order by name. */
function listVisibleRows(rows, { filter, search }) {
    const matches = filterRows(rows, filter).filter(
        row => search === '' || normalizeName(row.fullName).includes(search),
    );
    return [
        ...matches.filter(row => row.status === 'late'),
        ...matches.filter(row => row.status !== 'late'),
    ];
}

export default function LiveAttendanceScreen() {
    const { t } = useTranslation();
    const format = useFormat();
    const { query, rows, frozenAtMs } = useAttendance();
    const [filter, setFilter] = useState('all');
    const [isSearching, setIsSearching] = useState(false);
    const [searchText, setSearchText] = useState('');
    const search = normalizeName(searchText.trim());
    const hasPeople = rows.length > 0;
    const emptyKey = hasPeople ? 'noMatch' : 'empty';

    function toggleSearch() {
        setSearchText('');
        setIsSearching(!isSearching);
    }

    const searchAction = {
        icon: isSearching ? 'close' : 'magnify',
        label: t(isSearching ? 'attendance.closeSearch' : 'common.search'),
        onPress: toggleSearch,
    };
    return (
        <ScreenLayout
            title={t('attendance.title')}
            subtitle={
                frozenAtMs &&
                t('attendance.updatedAt', { time: format.formatTimestamp(frozenAtMs) })
            }
            actions={hasPeople ? [searchAction] : []}
            isScrollable={false}
        >
            {isSearching && (
                <PeopleSearchField
                    autoFocus
                    value={searchText}
                    onChangeText={setSearchText}
                    style={styles.search}
                />
            )}
            <CardList
                query={query}
                items={listVisibleRows(rows, { filter, search })}
                renderItem={row => <AttendanceRow row={row} />}
                header={
                    hasPeople && (
                        <AttendanceSummary rows={rows} filter={filter} onFilterChange={setFilter} />
                    )
                }
                footer={<TimezoneNote />}
                empty={
                    <EmptyMessage
                        icon={hasPeople ? 'account-search-outline' : 'account-clock-outline'}
                        title={t(`attendance.${emptyKey}.title`)}
                        message={t(`attendance.${emptyKey}.message`)}
                    />
                }
            />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    search: { marginTop: spacing.md },
});
