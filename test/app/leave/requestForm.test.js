import { MAX_FILE_BYTES } from '@noonbell/domain/limits.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../support/app/renderApp.js';
import { createFakeServices } from '../../support/fakeServices.js';

const SICK_NOTE = { uri: 'file:///note.pdf', name: 'note.pdf', type: 'application/pdf', size: 900 };
const UPLOAD_ROUTE = 'POST /leave-requests/with-attachment';

let services;
let api;

beforeEach(() => {
    jest.setSystemTime(new Date('2027-02-01T09:00:00Z'));
    services = createFakeServices({ filePicker: { pickAttachment: async () => SICK_NOTE } });
    api = services.api;
});

async function openRequestForm() {
    await renderApp({ services });
    await pressControl(/^Leave/);
    await pressControl('New request');
}

async function pressDates(...daysOfFebruary) {
    for (const day of daysOfFebruary) {
        await pressControl(new RegExp(`day ${day} February`));
    }
}

test('the form names the days that it skipped and what will remain', async () => {
    api.leave.holidays.push({ date: '2027-02-10', name: 'Carnival' });
    await openRequestForm();

    await pressDates(8, 15);

    expect(screen.getByText('5 working days')).toBeOnTheScreen();
    expect(
        screen.getByText('Not counted: Wed 10 Feb (Carnival), 2 non-working days'),
    ).toBeOnTheScreen();
    expect(screen.getByText('17 of 22 days will remain')).toBeOnTheScreen();
});

test('the halves of a single date exclude each other', async () => {
    await openRequestForm();
    await pressDates(8);

    await pressControl('Morning only', 'checkbox');
    await pressControl('Afternoon only', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Morning only' })).not.toBeChecked();
    expect(screen.getByText('0.5 working days')).toBeOnTheScreen();
});

test('dates that overlap an own request cannot be sent', async () => {
    api.createLeaveRequest(api.users.employee, { startDate: '2027-02-08', endDate: '2027-02-12' });
    await openRequestForm();

    await pressDates(9, 11);

    expect(screen.getByText(/overlap another request/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('a type that requires an attachment is not sent without one', async () => {
    await openRequestForm();
    await pressControl('Sick', 'radio');
    await pressDates(1);

    await pressControl('Send request');

    expect(screen.getByText('This type of leave needs an attachment')).toBeOnTheScreen();
    expect(api.leave.requests).toEqual([]);
});

test('a file over the limit is refused when it is picked', async () => {
    services.filePicker.pickAttachment = async () => ({ ...SICK_NOTE, size: MAX_FILE_BYTES + 1 });
    await openRequestForm();

    await pressControl(/^Attachment/);

    expect(screen.getByText('Choose a file of 20 MB at most.')).toBeOnTheScreen();
});

test('a failed upload keeps the form as typed', async () => {
    await openRequestForm();
    await pressDates(1, 2);
    await pressControl(/^Attachment/);
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Flu');
    api.injectFault(UPLOAD_ROUTE, { rawReply: { status: 502, text: 'Bad gateway' } });
    await pressControl('Send request');
    expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();

    await pressControl('Send request');

    expect(api.leave.requests).toMatchObject([
        { days: 2, note: 'Flu', attachmentName: 'note.pdf' },
    ]);
});

test('sending again after a lost reply gives one request', async () => {
    await openRequestForm();
    await pressDates(8, 12);
    api.injectFault('POST /leave-requests', { isReplyLost: true });
    await pressControl('Send request');

    await pressControl('Send request');

    expect(screen.getByText('Request sent')).toBeOnTheScreen();
    expect(api.leave.requests).toHaveLength(1);
});

test('leaving a filled form asks first', async () => {
    await openRequestForm();
    await pressDates(8);

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('no day count is shown while the holidays are unknown', async () => {
    await renderApp({ services });
    await pressControl(/^Leave/);
    api.isOffline = true;
    await pressControl('New request');

    await pressDates(8, 12);

    expect(screen.getByText('Could not count the days yet')).toBeOnTheScreen();
});

test('a request that fails after the form was left is still reported', async () => {
    await openRequestForm();
    await pressDates(8);
    api.injectFault('POST /leave-requests', { delayMs: 5000, rawReply: { status: 504, text: '' } });
    await pressControl('Send request');
    await pressControl('Back');

    await advanceTime(5000);

    expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();
});
