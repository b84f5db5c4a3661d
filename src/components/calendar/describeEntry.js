import { ENTRY_APPEARANCE, getShiftIcon } from './calendarAppearance.js';

const DESCRIBERS_BY_KIND = {
    shift: ({ item, date }, { text }) => ({
        icon: getShiftIcon(text.formatTime(item.start)),
        title: text.formatShiftLabel(item),
        details: [text.formatHours(item, date), text.formatPeople(item)],
    }),
    absence: ({ item }, { t, text }) => ({
        title: item.count === 1 ? item.people[0].fullName : text.formatPeople(item),
        details: [
            t(`calendar.absent.${item.part}`),
            ...(item.status === 'pending' ? [t('common.status.pending')] : []),
        ],
    }),
    event: ({ item, date, isTimed }, { t, text }) => ({
        title: item.title,
        details: [isTimed ? text.formatHours(item, date) : t('calendar.allDay')],
    }),
    holiday: ({ item }, { t }) => ({ title: item.name, details: [t('calendar.publicHoliday')] }),
};

/** Returns {icon, tone, title, details} for an entry of useAgenda. text is from useCalendarText. */
export function describeEntry(entry, { t, text }) {
    return {
        ...ENTRY_APPEARANCE[entry.kind],
        ...DESCRIBERS_BY_KIND[entry.kind](entry, { t, text }),
    };
}
