import { addDays, countDaysBetween } from '@noonbell/domain/dates.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../common/FormTextField.js';
import Checkbox from '../ui/Checkbox.js';
import ChipGroup from '../ui/ChipGroup.js';
import SplitRow from '../ui/SplitRow.js';
import FormDateTimeField from './FormDateTimeField.js';

/** The fields of a team event. The team is a choice only when `teams` has several. */
export default function EventFields({ form, teams }) {
    const { t } = useTranslation();
    const { field: teamId } = useController({ control: form.control, name: 'teamId' });
    const { field: allDay } = useController({ control: form.control, name: 'allDay' });
    const getFieldProps = name => ({ form, name, label: t(`calendar.form.${name}`) });

    function moveEndDate(startDate, previousStartDate) {
        const dayCount = Math.max(
            0,
            countDaysBetween(previousStartDate, form.getValues('endDate')),
        );
        form.setValue('endDate', addDays(startDate, dayCount));
    }

    return (
        <>
            {teams.length > 1 && (
                <ChipGroup
                    label={t('calendar.team')}
                    options={teams.map(team => ({ value: team.id, label: team.name }))}
                    value={teamId.value}
                    onChange={teamId.onChange}
                />
            )}
            <FormTextField
                {...getFieldProps('title')}
                placeholder={t('calendar.form.titlePlaceholder')}
            />
            <SplitRow minItemWidth={140}>
                <FormDateTimeField {...getFieldProps('startDate')} onChange={moveEndDate} />
                <FormDateTimeField {...getFieldProps('endDate')} />
            </SplitRow>
            <Checkbox
                label={t('calendar.allDay')}
                isChecked={allDay.value}
                onChange={allDay.onChange}
            />
            {!allDay.value && (
                <SplitRow>
                    <FormDateTimeField {...getFieldProps('startTime')} mode="time" />
                    <FormDateTimeField {...getFieldProps('endTime')} mode="time" />
                </SplitRow>
            )}
        </>
    );
}
