import { MINUTE_MS } from '@noonbell/domain/dates.js';
import { screen } from '@testing-library/react-native';
import {
    advanceTime,
    flushRendering,
    pressControl,
    renderApp,
} from '../../support/app/renderApp.js';
import { createFakeServices } from '../../support/fakeServices.js';

// The tests start on Wednesday 3 February at 10:00.
const RUNNING_SHIFT = {
    start: '2027-02-03T08:00:00.000Z',
    end: '2027-02-03T16:30:00.000Z',
    label: 'Reception',
};
const NIGHT_SHIFT = {
    start: '2027-02-04T21:00:00.000Z',
    end: '2027-02-05T05:00:00.000Z',
    label: 'Night desk',
};

/** Serves shifts as the employee's own, with one shift group on each page of the agenda. */
function renderWithShifts(shifts) {
    const services = createFakeServices();
    const { api } = services;
    const { id, fullName } = api.users.employee;
    api.addRoute('GET /shifts/upcoming', () => ({ items: shifts }));
    api.addRoute('GET /calendar/members', () => ({
        items: [{ id, fullName, canSchedule: false, shifts, absences: [] }],
        nextCursor: null,
    }));
    api.addRoute('GET /calendar/agenda', ({ query }) => {
        const nextIndex = Number(query.cursor) + 1;
        return {
            items: shifts
                .slice(nextIndex - 1, nextIndex)
                .map(shift => ({ ...shift, count: 1, people: [{ id, fullName }] })),
            nextCursor: nextIndex < shifts.length ? String(nextIndex) : null,
            absenceGroups: [],
            events: [],
            holidays: [],
        };
    });
    return renderApp({ services });
}

async function renderCalendar(shifts) {
    await renderWithShifts(shifts);
    await pressControl('Calendar', 'tab');
    await flushRendering();
}

test('Home shows the end of the running shift and the hours of the next', async () => {
    await renderWithShifts([RUNNING_SHIFT, NIGHT_SHIFT]);

    expect(screen.getByText('Shift ends 17:30')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow, 22:00–06:00 next day')).toBeOnTheScreen();
});

test('the shift caption is removed when the shift ends', async () => {
    await renderWithShifts([RUNNING_SHIFT]);

    jest.setSystemTime(new Date(RUNNING_SHIFT.end));
    await advanceTime(MINUTE_MS);

    expect(screen.queryByText(/^Shift (ends|starts)/)).toBeNull();
});

test('Home says so when no shift is planned', async () => {
    await renderWithShifts([]);

    expect(screen.getByText('No shift planned')).toBeOnTheScreen();
});

test('the same link selects its day again in a mounted calendar', async () => {
    await renderWithShifts([NIGHT_SHIFT]);
    await pressControl(/Next shift/);
    await pressControl('Next week');
    await pressControl('Home', 'tab');

    await pressControl(/Next shift/);

    expect(screen.getByRole('radio', { name: 'Thursday 4 February' })).toBeChecked();
});

test('an overnight shift is listed on both of its days', async () => {
    await renderCalendar([NIGHT_SHIFT]);

    expect(screen.getByText('22:00–06:00 next day · You')).toBeOnTheScreen();
    expect(screen.getByText('Until 06:00 · You')).toBeOnTheScreen();
});

test('availability follows the selected day', async () => {
    await renderCalendar([NIGHT_SHIFT]);
    expect(screen.getByLabelText('Eva Lund, Available')).toBeOnTheScreen();

    await pressControl('Thursday 4 February', 'radio');

    expect(screen.getByLabelText('Eva Lund, On shift')).toBeOnTheScreen();
});

test('further pages are loaded until the selected day is complete', async () => {
    await renderCalendar([RUNNING_SHIFT, { ...RUNNING_SHIFT, label: 'Training' }]);

    expect(screen.getByText('Training')).toBeOnTheScreen();
});

test('an empty week shows the first-use message', async () => {
    await renderCalendar([]);

    expect(screen.getByText('Nothing planned this week')).toBeOnTheScreen();
});

test('an employee has no add button', async () => {
    await renderCalendar([]);

    expect(screen.queryByRole('button', { name: 'Add to calendar' })).toBeNull();
});
