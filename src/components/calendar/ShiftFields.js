import { isOvernight } from '@noonbell/domain/schedule.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../common/FormTextField.js';
import SplitRow from '../ui/SplitRow.js';
import FormDateTimeField from './FormDateTimeField.js';

/** The times and the label of a shift. */
export default function ShiftFields({ form }) {
    const { t } = useTranslation();
    const [startTime, endTime] = useWatch({
        control: form.control,
        name: ['startTime', 'endTime'],
    });
    return (
        <>
            <FormTextField
                form={form}
                name="label"
                label={t('calendar.form.label')}
                placeholder={t('calendar.form.labelPlaceholder')}
            />
            <SplitRow>
                <FormDateTimeField
                    form={form}
                    name="startTime"
                    mode="time"
                    label={t('calendar.form.startTime')}
                />
                <FormDateTimeField
                    form={form}
                    name="endTime"
                    mode="time"
                    label={t('calendar.form.endTime')}
                    hint={isOvernight({ startTime, endTime }) && t('calendar.form.nextDay')}
                />
            </SplitRow>
        </>
    );
}
