import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import DateTimeField from '../common/DateTimeField.js';
import SplitRow from '../ui/SplitRow.js';
import RangeGrid from './RangeGrid.js';

/** The dates of the request form, from the platform's picker or from two taps on the grid. */
export default function PeriodFields({ form, period, evaluation }) {
    const { t } = useTranslation();
    const { formatDate } = useFormat();
    const [month, setMonth] = useState(useToday().slice(0, 7));
    const { getValues, setValue } = form;
    const { errors } = form.formState;
    const { startDate, endDate } = period;

    const setRange = useCallback(
        (firstDate, lastDate) => {
            const options = { shouldDirty: true };
            if (firstDate === lastDate && getValues('startHalf') && getValues('endHalf')) {
                setValue('startHalf', false, options);
                setValue('endHalf', false, options);
            }
            setValue('startDate', firstDate, options);
            setValue('endDate', lastDate, options);
        },
        [getValues, setValue],
    );

    // A later date extends a single selected date. Any other tap starts a new range.
    const handleDatePress = useCallback(
        date => {
            const [firstDate, lastDate] = getValues(['startDate', 'endDate']);
            const isExtension = firstDate !== '' && firstDate === lastDate && date > firstDate;
            setRange(isExtension ? firstDate : date, date);
        },
        [getValues, setRange],
    );

    function handleStartChange(date) {
        setRange(date, endDate > date ? endDate : date);
        setMonth(date.slice(0, 7));
    }

    function handleEndChange(date) {
        setRange(startDate || date, date);
        setMonth(date.slice(0, 7));
    }

    function getCaption() {
        const { skippedHolidays = [], dayOffCount = 0 } = evaluation;
        const skippedLabels = [
            ...skippedHolidays.map(({ date, name }) => `${formatDate(date, 'short')} (${name})`),
            ...(dayOffCount > 0 ? [t('leave.form.daysOff', { count: dayOffCount })] : []),
        ];
        if (skippedLabels.length > 0) {
            return t('leave.form.notCounted', { dates: skippedLabels.join(', ') });
        }
        if (startDate === '') {
            return t('leave.form.tapFirstDate');
        }
        return t(startDate === endDate ? 'leave.form.tapLastDate' : 'leave.form.tapToRestart');
    }

    return (
        <>
            <SplitRow>
                <DateTimeField
                    label={t('leave.form.startDate')}
                    placeholder={t('leave.form.choose')}
                    value={startDate}
                    error={startDate === '' ? errors.startDate?.message : undefined}
                    onChange={handleStartChange}
                />
                <DateTimeField
                    label={t('leave.form.endDate')}
                    placeholder={t('leave.form.choose')}
                    value={endDate}
                    minimumDate={startDate || undefined}
                    error={endDate === '' ? errors.endDate?.message : undefined}
                    onChange={handleEndChange}
                />
            </SplitRow>
            <RangeGrid
                month={month}
                startDate={startDate}
                endDate={endDate}
                caption={getCaption()}
                onMonthChange={setMonth}
                onDatePress={handleDatePress}
            />
        </>
    );
}
