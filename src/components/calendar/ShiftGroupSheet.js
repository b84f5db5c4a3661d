import { MINUTE_MS, toEpochMs, toZonedDate } from '@noonbell/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { useCalendarText } from '../../hooks/calendar/useCalendarText.js';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { useProfile } from '../../hooks/useProfile.js';
import { useSheetNavigation } from '../../hooks/useSheetNavigation.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';
import Avatar from '../ui/Avatar.js';
import Button from '../ui/Button.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import SectionHeader from '../ui/SectionHeader.js';
import { getShiftIcon } from './calendarAppearance.js';
import GroupSheet from './GroupSheet.js';

export default function ShiftGroupSheet({ item: group, teamId, onClose }) {
    const { t } = useTranslation();
    const { timezone } = useProfile().company;
    const text = useCalendarText();
    const navigate = useSheetNavigation(onClose);
    const shift = { start: group.start, end: group.end, label: group.label };
    const groupKey = { teamId, ...shift };
    const query = useCachedPages(calendarApi.endpoints.getShiftGroup, groupKey);
    const editableCount = query.firstPage?.editableCount ?? 0;
    const durationMin = Math.round((toEpochMs(shift.end) - toEpochMs(shift.start)) / MINUTE_MS);

    function editShift({ id, member }) {
        navigate('EditShift', { selector: { id }, shift, subtitle: member.fullName });
    }

    function editGroup() {
        if (query.data.length === 1) {
            editShift(query.data[0]);
        } else {
            const subtitle = t('calendar.peopleCount', { count: editableCount });
            navigate('EditShift', { selector: groupKey, shift, subtitle });
        }
    }

    const renderShift = memberShift => (
        <ListRow
            title={memberShift.member.fullName}
            leading={<Avatar name={memberShift.member.fullName} />}
            onPress={memberShift.member.canSchedule ? () => editShift(memberShift) : undefined}
        />
    );
    const header = (
        <>
            <ListGroup>
                <ListRow
                    icon={getShiftIcon(text.formatTime(shift.start))}
                    tone="schedule"
                    title={text.formatDateLabel(toZonedDate(shift.start, timezone), 'long')}
                    subtitle={`${text.formatHours(shift)} · ${text.formatDuration(durationMin)}`}
                />
            </ListGroup>
            <SectionHeader title={t('calendar.peopleCount', { count: group.count })} />
        </>
    );
    const editButton = (
        <Button
            variant="tonal"
            icon="pencil-outline"
            label={t('calendar.editGroup', { count: editableCount })}
            onPress={editGroup}
        />
    );
    return (
        <GroupSheet
            title={text.formatShiftLabel(shift)}
            query={query}
            expectedCount={group.count}
            header={header}
            renderItem={renderShift}
            footer={editableCount > 0 && editButton}
            onClose={onClose}
        />
    );
}
