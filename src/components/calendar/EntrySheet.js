import AbsenceGroupSheet from './AbsenceGroupSheet.js';
import EventSheet from './EventSheet.js';
import HolidaySheet from './HolidaySheet.js';
import ShiftGroupSheet from './ShiftGroupSheet.js';

const SHEETS_BY_KIND = {
    shift: ShiftGroupSheet,
    absence: AbsenceGroupSheet,
    event: EventSheet,
    holiday: HolidaySheet,
};

/** The details of an entry of useAgenda. */
export default function EntrySheet({ entry, teamId, onClose }) {
    const Sheet = SHEETS_BY_KIND[entry.kind];
    return <Sheet item={entry.item} teamId={teamId} onClose={onClose} />;
}
