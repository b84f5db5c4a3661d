import { getYear } from '@noonbell/domain/leave.js';
import { findLeaveBalance } from '@noonbell/domain/leaveBalances.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow.js';
import ListGroup from '../ui/ListGroup.js';
import PeriodStepper from '../ui/PeriodStepper.js';
import BalanceRow from './BalanceRow.js';

export default function BalancesCard({ leaveTypes, balances }) {
    const { t } = useTranslation();
    const currentYear = getYear(useToday());
    const [year, setYear] = useState(currentYear);
    const years = [currentYear, ...balances.map(balance => balance.year)];
    return (
        <ListGroup>
            <PeriodStepper
                title={t('leave.balance.title', { year })}
                previousLabel={t('leave.balance.previousYear')}
                nextLabel={t('leave.balance.nextYear')}
                onPrevious={year > Math.min(...years) ? () => setYear(year - 1) : undefined}
                onNext={year < Math.max(...years) ? () => setYear(year + 1) : undefined}
            />
            {leaveTypes.map(leaveType => (
                <BalanceRow
                    key={leaveType.id}
                    title={leaveType.name}
                    kind={leaveType.kind}
                    isLimited={leaveType.countsAgainstAllowance}
                    balance={findLeaveBalance(balances, leaveType.id, year)}
                />
            ))}
        </ListGroup>
    );
}
