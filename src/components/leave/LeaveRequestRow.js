import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat.js';
import RequestStatusPill from '../common/RequestStatusPill.js';
import DateBlock from '../ui/DateBlock.js';
import ListRow from '../ui/ListRow.js';

function LeaveRequestRow({ request }) {
    const navigation = useNavigation();
    const { formatDateLabel, formatRequestSummary } = useLeaveFormat();
    return (
        <ListRow
            title={request.leaveTypeName}
            subtitle={formatRequestSummary(request)}
            leading={
                <DateBlock
                    caption={formatDateLabel(request.startDate, 'monthShort')}
                    value={formatDateLabel(request.startDate, 'day')}
                />
            }
            trailing={<RequestStatusPill status={request.status} />}
            onPress={() => navigation.navigate('LeaveRequestDetail', { id: request.id })}
        />
    );
}

export default memo(LeaveRequestRow);
