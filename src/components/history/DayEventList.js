import { toZonedDate } from '@noonbell/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { useHistoryFormat } from '../../hooks/useHistoryFormat.js';
import { useProfile } from '../../hooks/useProfile.js';
import ClockEventRow from '../clock/ClockEventRow.js';
import AppText from '../ui/AppText.js';
import ListGroup from '../ui/ListGroup.js';
import SectionHeader from '../ui/SectionHeader.js';

// About one metre.
const COORDINATE_DECIMALS = 5;

/** Events of the work day `date`. A superseded event cites its entry of corrections. */
export default function DayEventList({ title, date, events, corrections }) {
    const { t } = useTranslation();
    const { timezone } = useProfile().company;
    const { formatCorrectionStatus } = useHistoryFormat();

    function listDetails({ at, lat, lng, supersededByCorrectionId }) {
        const correction = corrections.find(({ id }) => id === supersededByCorrectionId);
        return [
            toZonedDate(at, timezone) > date && t('history.nextDay'),
            lat !== null &&
                [lat, lng].map(degrees => degrees.toFixed(COORDINATE_DECIMALS)).join(', '),
            correction && t('history.quote', { text: correction.reason }),
            correction && formatCorrectionStatus(correction),
        ].filter(Boolean);
    }

    if (events.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={title} />
            <ListGroup>
                {events.map(event => (
                    <ClockEventRow key={event.id} event={event}>
                        {listDetails(event).map(detail => (
                            <AppText
                                key={detail}
                                variant="caption"
                                color="textSecondary"
                                selectable
                            >
                                {detail}
                            </AppText>
                        ))}
                    </ClockEventRow>
                ))}
            </ListGroup>
        </>
    );
}
