import { SECOND_MS } from '@noonbell/domain/dates.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as descriptions from '../../../src/components/attendance/describeAttendance.js';
import {
    advanceTime,
    flushRendering,
    pressControl,
    renderApp,
} from '../../support/app/renderApp.js';
import { createFakeServices } from '../../support/fakeServices.js';

// The tests start at 10:00 on this date.
const getInstant = (time, date = '2027-02-03') => new Date(`${date}T${time}+01:00`).toISOString();
const buildClockIn = time => ({ type: 'in', at: getInstant(time), hasLocation: true });
const buildShift = (startTime, date) => ({
    start: getInstant(startTime, date),
    end: getInstant('18:00', date),
});
const getRow = fullName => screen.getByRole('button', { name: new RegExp(fullName) });

function buildPerson(fullName, overrides) {
    return {
        id: fullName,
        fullName,
        revision: 0,
        events: [],
        shifts: [],
        absences: [],
        ...overrides,
    };
}

async function renderManagerHome(people) {
    const services = createFakeServices();
    services.api.addRoute('GET /attendance', () => ({
        serverTime: new Date().toISOString(),
        people,
    }));
    return renderApp({ services, user: services.api.users.manager });
}

async function openLiveAttendance(people) {
    const services = await renderManagerHome(people);
    await pressControl(/^Live attendance/);
    return services;
}

async function emitTimeline({ realtime }, employeeId, { revision = 1, events }) {
    act(() => realtime.emit('attendance:changed', { employeeId, revision, events }));
    await flushRendering();
}

async function setTime(instant) {
    jest.setSystemTime(new Date(instant));
    await advanceTime(SECOND_MS);
    await flushRendering();
}

afterEach(() => jest.restoreAllMocks());

test('Home counts who is working and who is late', async () => {
    await renderManagerHome([
        buildPerson('Ana Gil', { events: [buildClockIn('08:00')] }),
        buildPerson('Ben Ito', { shifts: [buildShift('09:00')] }),
    ]);

    expect(screen.getByText('1 working · 1 late')).toBeOnTheScreen();
});

test('a row shows the state, the clock-in time and the worked time', async () => {
    await openLiveAttendance([buildPerson('Ana Gil', { events: [buildClockIn('08:15')] })]);

    expect(getRow('Ana Gil')).toHaveTextContent(/In 08:15 · 1h 45Working$/);
});

test('one clock event renders one row and sends no request', async () => {
    const services = await openLiveAttendance(
        Array.from({ length: 2000 }, (_, index) => buildPerson(`Person ${index}`)),
    );
    // Every render of a row calls describeAttendance once.
    const describeAttendance = jest.spyOn(descriptions, 'describeAttendance');
    const requestCount = services.api.requests.length;

    await emitTimeline(services, 'Person 3', { events: [buildClockIn('10:00')] });

    expect(describeAttendance.mock.calls.map(([row]) => row.fullName)).toEqual(['Person 3']);
    expect(services.api.requests).toHaveLength(requestCount);
});

test('an event that arrives during a fetch is kept when the older reply arrives', async () => {
    const services = await openLiveAttendance([buildPerson('Ana Gil')]);
    services.api.injectFault('GET /attendance', { delayMs: 2 * SECOND_MS });
    act(() => services.realtime.emit('data:changed', { tags: ['Attendance'] }));

    await emitTimeline(services, 'Ana Gil', { events: [buildClockIn('10:00')] });
    await advanceTime(3 * SECOND_MS);

    expect(getRow('Ana Gil')).toHaveTextContent(/Working$/);
});

test('an event with an older revision is ignored', async () => {
    const services = await openLiveAttendance([buildPerson('Ana Gil')]);
    const events = [buildClockIn('09:00'), { type: 'break_start', at: getInstant('10:00') }];

    await emitTimeline(services, 'Ana Gil', { revision: 2, events });
    await emitTimeline(services, 'Ana Gil', { revision: 1, events: events.slice(0, 1) });

    expect(getRow('Ana Gil')).toHaveTextContent(/On break$/);
});

test('the late flag appears by itself 10 minutes after the shift starts', async () => {
    await openLiveAttendance([buildPerson('Ana Gil', { shifts: [buildShift('10:00')] })]);
    await setTime(getInstant('10:09:55'));
    expect(getRow('Ana Gil')).toHaveTextContent(/Off$/);

    await advanceTime(5 * SECOND_MS);

    expect(getRow('Ana Gil')).toHaveTextContent(/Late$/);
});

test('nobody becomes late while the phone is offline', async () => {
    const { api, lifecycle } = await openLiveAttendance([
        buildPerson('Ana Gil', { shifts: [buildShift('10:00')] }),
    ]);
    api.isOffline = true;
    act(() => lifecycle.setOnline(false));

    await setTime(getInstant('10:30'));

    expect(getRow('Ana Gil')).toHaveTextContent(/Off$/);
    expect(screen.getByText('Last update: 10:00')).toBeOnTheScreen();
});

test("after midnight, the new day's shifts are loaded", async () => {
    const person = buildPerson('Ana Gil');
    await openLiveAttendance([person]);
    person.shifts = [buildShift('07:00', '2027-02-04')];

    await setTime(getInstant('00:00', '2027-02-04'));

    expect(getRow('Ana Gil')).toHaveTextContent(/Shift starts 07:00/);
});

test('the Late filter keeps a person who clocked in late', async () => {
    const shifts = [buildShift('09:00')];
    await openLiveAttendance([
        buildPerson('Ana Gil', { shifts, events: [buildClockIn('09:00')] }),
        buildPerson('Ben Ito', { shifts, events: [buildClockIn('09:25')] }),
    ]);

    await pressControl('Late 1', 'radio');

    expect(getRow('Ben Ito')).toHaveTextContent(/Late by 25 min/);
    expect(screen.queryByText('Ana Gil')).toBeNull();
});

test('search ignores case and accents', async () => {
    await openLiveAttendance([buildPerson('Ana Gil'), buildPerson('Inés Prado')]);
    await pressControl('Search');

    fireEvent.changeText(screen.getByPlaceholderText('Search people'), 'INES');
    await flushRendering();

    expect(getRow('Inés Prado')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Gil')).toBeNull();
});

test("a tap on a person requests that person's history", async () => {
    const { api } = await openLiveAttendance([buildPerson('Ana Gil', { id: 'ana' })]);

    await pressControl(/Ana Gil/);

    expect(api.listRequests('GET /work-days').at(-1).params.employeeId).toBe('ana');
});

test('a manager without people gets the first-use message', async () => {
    await openLiveAttendance([]);

    expect(screen.getByText('Nobody reports to you yet')).toBeOnTheScreen();
});
