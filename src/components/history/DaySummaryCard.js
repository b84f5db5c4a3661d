import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHistoryFormat } from '../../hooks/history/useHistoryFormat.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ProgressBar from '../ui/ProgressBar.js';
import SplitRow from '../ui/SplitRow.js';
import StatTile from '../ui/StatTile.js';
import StatusPill from '../ui/StatusPill.js';
import { getDayPillProps } from './dayStatus.js';

function DaySummaryCard({ day, periods, corrections }) {
    const { t } = useTranslation();
    const { formatDaySpan, formatDuration } = useHistoryFormat();
    const pillProps = getDayPillProps(t, {
        day,
        isCorrected: corrections.some(({ status }) => status === 'approved'),
    });
    const segments = periods
        .flatMap(period => period.segments)
        .map(({ kind, durationMs }) => ({
            value: durationMs,
            tone: kind === 'work' ? 'brand' : 'warning',
        }));
    return (
        <Card>
            <View style={styles.header}>
                <AppText variant="title" isTabular>
                    {formatDaySpan(day)}
                </AppText>
                {pillProps && <StatusPill {...pillProps} />}
            </View>
            <ProgressBar segments={segments} total={0} />
            <SplitRow>
                <StatTile value={formatDuration(day.workedMin)} label={t('history.worked')} />
                <StatTile
                    value={formatDuration(day.breakMin)}
                    label={t('history.breaks')}
                    tone="warning"
                />
            </SplitRow>
            {day.missingClockOut && (
                <AppText variant="note" color="danger">
                    {t('history.missingClockOutNote')}
                </AppText>
            )}
        </Card>
    );
}

export default memo(DaySummaryCard);

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
});
