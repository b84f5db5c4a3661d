import { useCalendarText } from '../../hooks/calendar/useCalendarText.js';
import { useProfile } from '../../hooks/useProfile.js';
import RequestStatusPill from '../common/RequestStatusPill.js';
import ListRow from '../ui/ListRow.js';

/** One absence of member. A person's own absence opens its request through navigate. */
export default function AbsenceRow({ member, absence, navigate, ...rowProps }) {
    const { formatAbsencePeriod } = useCalendarText();
    const isOwn = useProfile().employee.id === member.id;
    return (
        <ListRow
            subtitle={formatAbsencePeriod(absence)}
            trailing={<RequestStatusPill status={absence.status} />}
            onPress={isOwn ? () => navigate('LeaveRequestDetail', { id: absence.id }) : undefined}
            {...rowProps}
        />
    );
}
