import { getCoveredDates, toWallClock } from '@noonbell/domain/schedule.js';
import { newEventSchema } from '@noonbell/domain/schemas/schedule.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import EventFields from '../../components/calendar/EventFields.js';
import ScheduleFormLayout from '../../components/calendar/ScheduleFormLayout.js';
import { useCloseScreen } from '../../hooks/useCloseScreen.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';
import { showToast } from '../../utils/toast.js';

const DEFAULT_TIMES = { startTime: '10:00', endTime: '11:00' };

function buildDefaultValues({ event, date, teamId }, { employee, company }) {
    if (!event) {
        return {
            id: generateUuid(),
            teamId: teamId ?? employee.teamId,
            title: '',
            allDay: false,
            startDate: date,
            endDate: date,
            ...DEFAULT_TIMES,
        };
    }
    const period = event.allDay
        ? { ...getCoveredDates(event, company.timezone), ...DEFAULT_TIMES }
        : toWallClock(event, company.timezone);
    return {
        id: event.id,
        teamId: event.teamId,
        title: event.title,
        allDay: event.allDay,
        ...period,
    };
}

/** Route params: {event} to edit one, or {date, teamId} to add one. */
export default function EventFormScreen({ route }) {
    const closeScreen = useCloseScreen();
    const { t } = useTranslation();
    const profile = useProfile();
    const { event } = route.params;
    const [defaultValues] = useState(() => buildDefaultValues(route.params, profile));
    const [createEvent] = calendarApi.useCreateCalendarEventMutation();
    const [updateEvent] = calendarApi.useUpdateCalendarEventMutation();
    const [deleteEvent] = calendarApi.useDeleteCalendarEventMutation();
    const saveEvent = event ? updateEvent : createEvent;
    const form = useSchemaForm({
        schema: newEventSchema,
        defaultValues,
        async onSubmit(values) {
            await saveEvent(values).unwrap();
            showToast({ title: t('calendar.eventSaved') });
            closeScreen();
        },
    });
    const deletion = event && {
        title: t('calendar.deleteEvent.title'),
        message: t('calendar.deleteEvent.message'),
        successTitle: t('calendar.deleteEvent.success'),
        onDelete: () => deleteEvent(event.id).unwrap(),
    };

    return (
        <ScheduleFormLayout
            title={t(event ? 'calendar.editEvent' : 'calendar.newEvent')}
            form={form}
            submitLabel={t('calendar.form.saveEvent')}
            deletion={deletion}
        >
            <EventFields form={form} teams={event ? [] : profile.teams} />
        </ScheduleFormLayout>
    );
}
