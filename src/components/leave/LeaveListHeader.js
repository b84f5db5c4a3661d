import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePendingCounts } from '../../hooks/approvals/usePendingCounts.js';
import FilterChips from '../ui/FilterChips.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import SectionHeader from '../ui/SectionHeader.js';
import BalancesCard from './BalancesCard.js';
import NoApproverBanner from './NoApproverBanner.js';

const FILTERS = ['all', 'pending', 'approved'];

/** The balances and the status filter above the person's requests. */
export default function LeaveListHeader({ summary, filter, onFilterChange }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const correctionCount = usePendingCounts().own.corrections;
    const { leaveTypes, balances, requestCounts, approverName } = summary;
    const totalCount = Object.values(requestCounts).reduce((sum, count) => sum + count);
    const counts = { ...requestCounts, all: totalCount };
    const options = FILTERS.map(value => ({
        value,
        label: t(`leave.filter.${value}`),
        count: counts[value],
    }));

    return (
        <>
            {leaveTypes.length > 0 && <BalancesCard leaveTypes={leaveTypes} balances={balances} />}
            {requestCounts.pending > 0 && approverName === null && <NoApproverBanner />}
            {correctionCount > 0 && (
                <ListGroup>
                    <ListRow
                        icon="pencil-outline"
                        tone="schedule"
                        title={t('leave.pendingCorrections', { count: correctionCount })}
                        onPress={() => navigation.navigate('Corrections')}
                    />
                </ListGroup>
            )}
            {totalCount > 0 && (
                <>
                    <SectionHeader title={t('leave.myRequests')} />
                    <FilterChips
                        label={t('leave.filter.label')}
                        options={options}
                        value={filter}
                        onChange={onFilterChange}
                    />
                </>
            )}
        </>
    );
}
