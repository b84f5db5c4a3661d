import { getCoveredDates, toWallClock } from '@noonbell/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import { useCalendarText } from '../../hooks/calendar/useCalendarText.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSheetNavigation } from '../../hooks/useSheetNavigation.js';
import BottomSheet from '../ui/BottomSheet.js';
import Button from '../ui/Button.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import { ENTRY_APPEARANCE } from './calendarAppearance.js';

function describePeriod(event, { t, text, timezone }) {
    const { startDate, endDate } = getCoveredDates(event, timezone);
    const isOneDay = startDate === endDate;
    const title = isOneDay
        ? text.formatDateLabel(startDate, 'long')
        : text.formatDateRange(startDate, endDate);
    if (event.allDay) {
        return { title, subtitle: t('calendar.allDay') };
    }
    if (isOneDay) {
        return { title, subtitle: text.formatHours(event) };
    }
    const wallClock = toWallClock(event, timezone);
    const start = `${text.formatDateLabel(wallClock.startDate, 'short')}, ${wallClock.startTime}`;
    const end = `${text.formatDate(wallClock.endDate, 'short')}, ${wallClock.endTime}`;
    return { title, subtitle: `${start} – ${end}` };
}

export default function EventSheet({ item: event, onClose }) {
    const { t } = useTranslation();
    const { company, teams, isManager } = useProfile();
    const text = useCalendarText();
    const navigate = useSheetNavigation(onClose);
    const editButton = (
        <Button
            variant="tonal"
            icon="pencil-outline"
            label={t('calendar.editEvent')}
            onPress={() => navigate('EventForm', { event })}
        />
    );
    return (
        <BottomSheet title={event.title} footer={isManager && editButton} onClose={onClose}>
            <ListGroup>
                <ListRow
                    icon="clock-outline"
                    {...describePeriod(event, { t, text, timezone: company.timezone })}
                />
                <ListRow
                    {...ENTRY_APPEARANCE.event}
                    title={teams.find(team => team.id === event.teamId)?.name}
                    subtitle={t('calendar.addedBy', { name: event.creatorName })}
                />
            </ListGroup>
        </BottomSheet>
    );
}
