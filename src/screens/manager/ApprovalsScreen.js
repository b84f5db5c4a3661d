import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionLockContext } from '../../components/approvals/DecisionLockContext.js';
import LeaveApprovalCard from '../../components/approvals/LeaveApprovalCard.js';
import CardList from '../../components/common/CardList.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import TimezoneNote from '../../components/common/TimezoneNote.js';
import CorrectionApprovalCard from '../../components/history/CorrectionApprovalCard.js';
import FilterChips from '../../components/ui/FilterChips.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import { useApprovals } from '../../hooks/approvals/useApprovals.js';
import { useHasListShifted } from '../../hooks/approvals/useHasListShifted.js';
import { usePendingCounts } from '../../hooks/approvals/usePendingCounts.js';

const FILTERS = ['all', 'leave', 'corrections'];

function renderCard({ source, request }) {
    return source === 'leave' ? (
        <LeaveApprovalCard request={request} />
    ) : (
        <CorrectionApprovalCard correction={request} />
    );
}

export default function ApprovalsScreen() {
    const { t } = useTranslation();
    const [filter, setFilter] = useState('all');
    const counts = usePendingCounts().awaitingDecision;
    const query = useApprovals(filter);
    const hasListShifted = useHasListShifted(query.data);
    const hasCorrections = query.data?.some(item => item.source === 'corrections');
    const options = FILTERS.map(value => ({
        value,
        label: t(`approvals.filter.${value}`),
        count: counts[value],
    }));

    return (
        <ScreenLayout title={t('approvals.title')} isScrollable={false}>
            <DecisionLockContext value={hasListShifted}>
                <CardList
                    isSeparated
                    firstFrameItemCount={2}
                    query={query}
                    renderItem={renderCard}
                    header={
                        <FilterChips
                            label={t('approvals.filter.label')}
                            options={options}
                            value={filter}
                            onChange={setFilter}
                        />
                    }
                    footer={hasCorrections && <TimezoneNote />}
                    empty={
                        <EmptyMessage
                            icon="check-all"
                            tone="success"
                            title={t('approvals.empty.title')}
                            message={t(`approvals.empty.${filter}`)}
                        />
                    }
                />
            </DecisionLockContext>
        </ScreenLayout>
    );
}
