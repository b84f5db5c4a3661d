import { useTranslation } from 'react-i18next';
import { useDeferredClockStatus } from '../../hooks/useClockStatus.js';
import ListGroup from '../ui/ListGroup.js';
import SectionHeader from '../ui/SectionHeader.js';
import ClockEventRow from './ClockEventRow.js';

export default function TodayTimeline() {
    const { t } = useTranslation();
    const { periods, dayEvents } = useDeferredClockStatus();
    // Pending events of earlier days stay visible until they are sent.
    const events = periods
        .flatMap(period => period.events)
        .filter(event => event.isPending || dayEvents.includes(event));
    if (events.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={t('clock.timeline')} />
            <ListGroup>
                {events.map(event => (
                    <ClockEventRow key={event.id} event={event} />
                ))}
            </ListGroup>
        </>
    );
}
