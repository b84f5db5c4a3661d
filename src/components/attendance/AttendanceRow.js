import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import ListRow from '../ui/ListRow.js';
import StatusPill from '../ui/StatusPill.js';
import { ATTENDANCE_STATUSES } from './attendanceStatuses.js';
import { describeAttendance } from './describeAttendance.js';

function AttendanceRow({ row }) {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const { labelKey, tone, icon } = ATTENDANCE_STATUSES[row.status];
    return (
        <ListRow
            title={row.fullName}
            subtitle={describeAttendance(row, { t, format })}
            leading={<Avatar name={row.fullName} tone={row.isLate ? 'danger' : undefined} />}
            trailing={<StatusPill label={t(labelKey)} tone={tone} icon={icon} />}
            onPress={() =>
                navigation.navigate('TimeHistory', { employeeId: row.id, fullName: row.fullName })
            }
        >
            {row.lateMin !== null && (
                <AppText variant="captionStrong" color="danger">
                    {t('attendance.lateBy', { duration: format.formatDuration(row.lateMin) })}
                </AppText>
            )}
        </ListRow>
    );
}

export default memo(AttendanceRow);
