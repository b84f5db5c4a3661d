import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/common/CardList.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import LeaveListHeader from '../../components/leave/LeaveListHeader.js';
import LeaveRequestRow from '../../components/leave/LeaveRequestRow.js';
import NoLeaveTypesMessage from '../../components/leave/NoLeaveTypesMessage.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import { useLeaveSummary } from '../../hooks/leave/useLeaveSummary.js';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { leaveApi } from '../../store/leave/leave.api.js';
import { combineQueries } from '../../utils/combineQueries.js';

const renderRequest = request => <LeaveRequestRow request={request} />;

export default function LeaveScreen({ navigation }) {
    const { t } = useTranslation();
    const [filter, setFilter] = useState('all');
    const summaryQuery = useLeaveSummary();
    const requestsQuery = useCachedPages(
        leaveApi.endpoints.listLeaveRequests,
        filter === 'all' ? {} : { status: filter },
    );
    const summary = summaryQuery.data;
    const hasNoLeaveTypes = summary?.leaveTypes.length === 0;
    const query = combineQueries(summaryQuery, requestsQuery);

    const actions = [
        {
            icon: 'calendar-account-outline',
            label: t('leave.team.open'),
            onPress: () => navigation.navigate('TeamAbsences'),
        },
        {
            icon: 'plus',
            label: t('leave.newRequest'),
            onPress: () => navigation.navigate('NewLeaveRequest'),
        },
    ];
    const emptyTitle = t(filter === 'all' ? 'leave.empty' : 'leave.filter.empty');
    return (
        <ScreenLayout
            title={t('leave.title')}
            actions={hasNoLeaveTypes ? [] : actions}
            isScrollable={false}
        >
            <CardList
                query={query}
                renderItem={renderRequest}
                header={
                    summary && (
                        <LeaveListHeader
                            summary={summary}
                            filter={filter}
                            onFilterChange={setFilter}
                        />
                    )
                }
                empty={
                    hasNoLeaveTypes ? (
                        <NoLeaveTypesMessage />
                    ) : (
                        <EmptyMessage icon="beach" tone="leave" title={emptyTitle} />
                    )
                }
            />
        </ScreenLayout>
    );
}
