import { useDispatch } from 'react-redux';
import ClockAlerts from '../../components/clock/ClockAlerts.js';
import ClockCard from '../../components/clock/ClockCard.js';
import TodayTimeline from '../../components/clock/TodayTimeline.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import TimezoneNote from '../../components/common/TimezoneNote.js';
import Greeting from '../../components/home/Greeting.js';
import HomeHeader from '../../components/home/HomeHeader.js';
import { syncRequested } from '../../store/actions.js';
import { flushClockQueue } from '../../store/clock/clock.thunks.js';

export default function HomeScreen() {
    const dispatch = useDispatch();

    function handleRefresh() {
        dispatch(syncRequested());
        return dispatch(flushClockQueue());
    }

    return (
        <ScreenLayout header={<HomeHeader />} onRefresh={handleRefresh}>
            <ClockCard greeting={<Greeting />} />
            <TimezoneNote />
            <ClockAlerts />
            <TodayTimeline />
        </ScreenLayout>
    );
}
