import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistoryFormat } from '../../hooks/history/useHistoryFormat.js';
import Card from '../ui/Card.js';
import DateBlock from '../ui/DateBlock.js';
import EmptyMessage from '../ui/EmptyMessage.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import SectionHeader from '../ui/SectionHeader.js';
import StatusPill from '../ui/StatusPill.js';
import { describeWorkedTime, getDayPillProps } from './dayStatus.js';

/** The dates of week that have events or a correction. One's own week has no employeeId. */
function WorkDayList({ week, employeeId, fullName }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate, formatDateLabel, formatDaySpan, formatDuration } = useHistoryFormat();
    const { days, correctedDates, pendingCorrectionDates } = week;
    const dates = new Set([
        ...days.map(day => day.date),
        ...correctedDates,
        ...pendingCorrectionDates,
    ]);

    function describeTimes(day) {
        const breakTotal = t('history.breakTotal', { duration: formatDuration(day.breakMin) });
        return day.breakMin > 0 ? `${formatDaySpan(day)} · ${breakTotal}` : formatDaySpan(day);
    }

    function renderRow(date) {
        const day = days.find(candidate => candidate.date === date);
        const pillProps = getDayPillProps(t, {
            day,
            isCorrected: correctedDates.includes(date),
            hasPendingCorrection: pendingCorrectionDates.includes(date),
        });
        return (
            <ListRow
                key={date}
                leading={
                    <DateBlock
                        caption={formatDateLabel(date, 'weekdayShort')}
                        value={formatDate(date, 'day')}
                    />
                }
                title={describeWorkedTime(t, day)}
                subtitle={day && describeTimes(day)}
                trailing={pillProps && <StatusPill {...pillProps} />}
                onPress={() => navigation.navigate('WorkDay', { date, employeeId, fullName })}
            />
        );
    }

    if (dates.size === 0) {
        return (
            <Card isFlush>
                <EmptyMessage
                    icon="clock-outline"
                    title={t('history.emptyWeek.title')}
                    message={t(employeeId ? 'history.emptyWeek.other' : 'history.emptyWeek.own')}
                />
            </Card>
        );
    }
    return (
        <>
            <SectionHeader title={t('history.days')} />
            <ListGroup>{[...dates].sort().reverse().map(renderRow)}</ListGroup>
        </>
    );
}

export default memo(WorkDayList);
