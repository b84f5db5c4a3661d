import BottomSheet from '../ui/BottomSheet.js';
import AddMemberShiftButton from './AddMemberShiftButton.js';
import MemberWeek from './MemberWeek.js';

/**
 * Returns the sheet of one member's week. It is not a component, so that a BottomSheet that it replaces
 * keeps its Modal: iOS can neither swap two modals nor close two nested ones in one render.
 */
export function renderMemberSheet({ member, date, onClose, onNavigate = onClose }) {
    const weekProps = { member, date, onNavigate };
    const footer = member.canSchedule && <AddMemberShiftButton {...weekProps} />;
    return (
        <BottomSheet title={member.fullName} footer={footer} onClose={onClose}>
            <MemberWeek {...weekProps} />
        </BottomSheet>
    );
}
