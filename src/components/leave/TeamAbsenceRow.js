import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat.js';
import RequestStatusPill from '../common/RequestStatusPill.js';
import Avatar from '../ui/Avatar.js';
import ListRow from '../ui/ListRow.js';

function TeamAbsenceRow({ absence }) {
    const { t } = useTranslation();
    const { formatPeriod } = useLeaveFormat();
    return (
        <ListRow
            accessible
            title={absence.fullName}
            subtitle={t('leave.team.absent', { period: formatPeriod(absence) })}
            leading={<Avatar name={absence.fullName} />}
            trailing={<RequestStatusPill status={absence.status} />}
        />
    );
}

export default memo(TeamAbsenceRow);
