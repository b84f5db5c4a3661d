import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAttendance } from '../../hooks/attendance/useAttendance.js';
import ListRow from '../ui/ListRow.js';
import { filterRows } from './attendanceStatuses.js';

/** Home's link to Live attendance. Render it for managers only. */
export default function LiveAttendanceRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { query, rows } = useAttendance();
    const lateCount = filterRows(rows, 'late').length;
    const counts = [
        t('attendance.workingCount', { count: filterRows(rows, 'working').length }),
        ...(lateCount > 0 ? [t('attendance.lateCount', { count: lateCount })] : []),
    ];
    return (
        <ListRow
            icon="account-clock-outline"
            tone="success"
            title={t('attendance.title')}
            subtitle={query.data ? counts.join(' · ') : t('attendance.hint')}
            onPress={() => navigation.navigate('LiveAttendance')}
        />
    );
}
