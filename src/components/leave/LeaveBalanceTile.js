import { getYear } from '@noonbell/domain/leave.js';
import { findLeaveBalance, hasAllowance } from '@noonbell/domain/leaveBalances.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLeaveSummary } from '../../hooks/leave/useLeaveSummary.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import StatTile from '../ui/StatTile.js';

/** This year's remaining days of the first type that has an allowance. Vacation types come first. */
export default function LeaveBalanceTile() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatNumber } = useFormat();
    const year = getYear(useToday());
    const summary = useLeaveSummary().data;
    const balance = summary?.leaveTypes
        .filter(leaveType => leaveType.countsAgainstAllowance)
        .map(leaveType => findLeaveBalance(summary.balances, leaveType.id, year))
        .find(hasAllowance);
    return (
        <StatTile
            tone="leave"
            value={balance ? formatNumber(balance.remainingDays) : '–'}
            label={t('leave.daysLeft')}
            onPress={() => navigation.navigate('Leave')}
        />
    );
}
