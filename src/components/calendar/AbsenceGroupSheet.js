import { useTranslation } from 'react-i18next';
import { useCachedPages } from '../../hooks/useCachedQuery.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSheetNavigation } from '../../hooks/useSheetNavigation.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';
import Avatar from '../ui/Avatar.js';
import AbsenceRow from './AbsenceRow.js';
import GroupSheet from './GroupSheet.js';

export default function AbsenceGroupSheet({ item: group, teamId, onClose }) {
    const { t } = useTranslation();
    const { formatDate } = useFormat();
    const navigate = useSheetNavigation(onClose);
    const query = useCachedPages(calendarApi.endpoints.listCalendarMembers, {
        teamId,
        startDate: group.date,
        endDate: group.date,
        absenceStatus: group.status,
    });

    const renderMember = member =>
        member.absences.map(absence => (
            <AbsenceRow
                key={absence.id}
                title={member.fullName}
                leading={<Avatar name={member.fullName} />}
                member={member}
                absence={absence}
                navigate={navigate}
            />
        ));

    return (
        <GroupSheet
            title={t('calendar.absentOn', { date: formatDate(group.date, 'dayMonth') })}
            query={query}
            expectedCount={group.count}
            renderItem={renderMember}
            onClose={onClose}
        />
    );
}
