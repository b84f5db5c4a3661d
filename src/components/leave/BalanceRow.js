import { hasAllowance } from '@noonbell/domain/leaveBalances.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import AppText from '../ui/AppText.js';
import ListRow from '../ui/ListRow.js';
import BalanceBar from './BalanceBar.js';
import { APPEARANCE_BY_KIND } from './leaveAppearance.js';

const EMPTY_BALANCE = { totalDays: null, usedDays: 0, pendingDays: 0 };

/** One year of one leave type. Without isLimited, the type needs no allowance. */
export default function BalanceRow({ title, kind, isLimited = true, balance = EMPTY_BALANCE }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormat();
    const { icon, tone } = APPEARANCE_BY_KIND[kind];
    const { totalDays, usedDays, pendingDays, remainingDays } = balance;
    const usage = t('leave.balance.usage', { usedDays, pendingDays });

    if (!isLimited || !hasAllowance(balance)) {
        const subtitle = isLimited ? t('leave.balance.missing') : usage;
        return <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} />;
    }
    const remaining = (
        <>
            <AppText variant="title" color={remainingDays < 0 ? 'danger' : tone} isTabular>
                {formatNumber(remainingDays)}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCompact>
                {t('leave.balance.remaining')}
            </AppText>
        </>
    );
    return (
        <ListRow
            accessible
            icon={icon}
            tone={tone}
            title={title}
            subtitle={`${t('leave.balance.total', { totalDays })} · ${usage}`}
            trailing={remaining}
        >
            <BalanceBar balance={balance} tone={tone} />
        </ListRow>
    );
}
