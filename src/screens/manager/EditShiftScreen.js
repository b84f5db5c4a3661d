import { toWallClock } from '@noonbell/domain/schedule.js';
import { shiftChangeSchema } from '@noonbell/domain/schemas/schedule.js';
import { useTranslation } from 'react-i18next';
import ClashDialog from '../../components/calendar/ClashDialog.js';
import FormDateTimeField from '../../components/calendar/FormDateTimeField.js';
import ScheduleFormLayout from '../../components/calendar/ScheduleFormLayout.js';
import ShiftFields from '../../components/calendar/ShiftFields.js';
import { useShiftSaving } from '../../hooks/calendar/useShiftSaving.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';

/** Route params: `selector` of one shift or a group, its current `shift`, and `subtitle`, whose it is. */
export default function EditShiftScreen({ route }) {
    const closeScreen = useCloseScreen();
    const { t } = useTranslation();
    const { selector, shift, subtitle } = route.params;
    const { startDate, startTime, endTime } = toWallClock(shift, useProfile().company.timezone);
    const [updateShifts] = calendarApi.useUpdateShiftsMutation();
    const [deleteShifts] = calendarApi.useDeleteShiftsMutation();
    const { saveShifts, clashPrompt } = useShiftSaving();
    const form = useSchemaForm({
        schema: shiftChangeSchema,
        defaultValues: { date: startDate, startTime, endTime, label: shift.label },
        async onSubmit(values) {
            await saveShifts(updateShifts, { ...values, selector });
            closeScreen();
        },
    });
    const deletion = {
        title: t('calendar.deleteShift.title'),
        message: t('calendar.deleteShift.message', { people: subtitle }),
        successTitle: t('calendar.deleteShift.success'),
        onDelete: () => deleteShifts(selector).unwrap(),
    };

    return (
        <ScheduleFormLayout
            title={t('calendar.editShift')}
            subtitle={subtitle}
            form={form}
            submitLabel={t('common.save')}
            deletion={deletion}
        >
            <FormDateTimeField form={form} name="date" label={t('calendar.form.date')} />
            <ShiftFields form={form} />
            {clashPrompt && <ClashDialog {...clashPrompt} />}
        </ScheduleFormLayout>
    );
}
