import { newShiftsSchema } from '@noonbell/domain/schemas/schedule.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ClashDialog from '../../components/calendar/ClashDialog.js';
import ScheduleFormLayout from '../../components/calendar/ScheduleFormLayout.js';
import ShiftDatesField from '../../components/calendar/ShiftDatesField.js';
import ShiftFields from '../../components/calendar/ShiftFields.js';
import ShiftPeopleField from '../../components/calendar/ShiftPeopleField.js';
import { useShiftSaving } from '../../hooks/calendar/useShiftSaving.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';

/** Route params: {date, people?}, the initial selection. */
export default function NewShiftScreen({ route }) {
    const closeScreen = useCloseScreen();
    const { t } = useTranslation();
    const { date, people = [] } = route.params;
    const [createShifts] = calendarApi.useCreateShiftsMutation();
    const { saveShifts, clashPrompt } = useShiftSaving();
    const form = useSchemaForm({
        schema: newShiftsSchema,
        defaultValues: {
            employeeIds: people.map(person => person.id),
            dates: [date],
            startTime: '09:00',
            endTime: '17:00',
            label: '',
        },
        async onSubmit(values) {
            await saveShifts(createShifts, values);
            closeScreen();
        },
    });
    const [employeeIds, dates] = useWatch({
        control: form.control,
        name: ['employeeIds', 'dates'],
    });
    const shiftCount = Math.max(1, employeeIds.length * dates.length);

    return (
        <ScheduleFormLayout
            title={t('calendar.newShift')}
            form={form}
            submitLabel={t('calendar.form.saveShifts', { count: shiftCount })}
        >
            <ShiftPeopleField form={form} initialPeople={people} />
            <ShiftFields form={form} />
            <ShiftDatesField form={form} />
            {clashPrompt && <ClashDialog {...clashPrompt} />}
        </ScheduleFormLayout>
    );
}
