import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ApprovalsRow from '../../components/approvals/ApprovalsRow.js';
import LiveAttendanceRow from '../../components/attendance/LiveAttendanceRow.js';
import NextShiftRow from '../../components/calendar/NextShiftRow.js';
import ShiftCaption from '../../components/calendar/ShiftCaption.js';
import ClockAlerts from '../../components/clock/ClockAlerts.js';
import ClockCard from '../../components/clock/ClockCard.js';
import TodayTimeline from '../../components/clock/TodayTimeline.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import ScreenLinks from '../../components/common/ScreenLinks.js';
import TimezoneNote from '../../components/common/TimezoneNote.js';
import WeekTotalTile from '../../components/history/WeekTotalTile.js';
import Greeting from '../../components/home/Greeting.js';
import HomeHeader from '../../components/home/HomeHeader.js';
import LeaveBalanceTile from '../../components/leave/LeaveBalanceTile.js';
import PendingRequestsTile from '../../components/leave/PendingRequestsTile.js';
import ListGroup from '../../components/ui/ListGroup.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import SplitRow from '../../components/ui/SplitRow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { syncRequested } from '../../store/actions.js';
import { flushClockQueue } from '../../store/clock/clock.thunks.js';

export default function HomeScreen() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { isManager } = useProfile();

    function handleRefresh() {
        dispatch(syncRequested());
        return dispatch(flushClockQueue());
    }

    return (
        <ScreenLayout header={<HomeHeader />} onRefresh={handleRefresh}>
            <ClockCard greeting={<Greeting />} shiftCaption={<ShiftCaption />} />
            <TimezoneNote />
            <ClockAlerts />
            <SplitRow minItemWidth={80}>
                <WeekTotalTile />
                <LeaveBalanceTile />
                <PendingRequestsTile />
            </SplitRow>
            <SectionHeader title={t('common.today')} />
            <ListGroup>
                {isManager && <LiveAttendanceRow />}
                {isManager && <ApprovalsRow />}
                <NextShiftRow />
            </ListGroup>
            <TodayTimeline />
            <SectionHeader title={t('home.menuTitle')} />
            <ScreenLinks routeNames={['TimeHistory', 'Leave', 'TeamAbsences', 'Documents']} />
        </ScreenLayout>
    );
}
