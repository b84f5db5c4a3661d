import { getYear } from '@noonbell/domain/leave.js';
import { findLeaveBalance, hasAllowance } from '@noonbell/domain/leaveBalances.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useNow.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import IconTile from '../ui/IconTile.js';
import BalanceBar from './BalanceBar.js';
import { APPEARANCE_BY_KIND } from './leaveAppearance.js';

const ERROR_APPEARANCE = { icon: 'alert-circle-outline', tone: 'danger' };

/** The working days of the request form with what will remain, or why it cannot be sent. */
export default function RequestPreview({ leaveType, balances, hasDates, evaluation }) {
    const { t } = useTranslation();
    const currentYear = getYear(useToday());
    const { days, charges, errorMessage, hasLoadFailed } = evaluation;
    const { icon, tone } = errorMessage ? ERROR_APPEARANCE : APPEARANCE_BY_KIND[leaveType.kind];
    const currentBalance = findLeaveBalance(balances, leaveType.id, currentYear);
    const [firstCharge = { year: currentYear, days: 0, balance: currentBalance }, ...laterCharges] =
        charges;
    const hasBar =
        !errorMessage && leaveType.countsAgainstAllowance && hasAllowance(firstCharge.balance);

    function getTitle() {
        if (days !== undefined) {
            return t('leave.workingDays', { count: days });
        }
        if (!hasDates || errorMessage) {
            return t('leave.form.chooseDates');
        }
        return t(hasLoadFailed ? 'leave.form.countFailed' : 'leave.form.counting');
    }

    function describeCharge({ year, balance, days: chargedDays }) {
        if (!hasAllowance(balance)) {
            return t('leave.balance.missing');
        }
        return t(chargedDays > 0 ? 'leave.form.willRemain' : 'leave.form.remains', {
            context: year === currentYear && laterCharges.length === 0 ? undefined : 'inYear',
            remainingDays: balance.remainingDays - chargedDays,
            totalDays: balance.totalDays,
            year,
        });
    }

    const balanceText = leaveType.countsAgainstAllowance
        ? [firstCharge, ...laterCharges].map(describeCharge).join('\n')
        : t('leave.form.noAllowanceUsed');
    return (
        <Card role="status" aria-live="polite" style={styles.card}>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.text}>
                <AppText variant="section" isCompact>
                    {getTitle()}
                </AppText>
                <AppText
                    variant="caption"
                    color={errorMessage ? 'danger' : 'textSecondary'}
                    isCompact
                >
                    {errorMessage ?? balanceText}
                </AppText>
                {hasBar && (
                    <BalanceBar
                        balance={firstCharge.balance}
                        requestedDays={firstCharge.days}
                        tone={tone}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
    text: { flex: 1 },
});
