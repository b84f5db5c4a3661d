import { act, fireEvent, screen } from '@testing-library/react-native';
import {
    advanceTime,
    flushRendering,
    pressControl,
    renderApp,
} from '../../support/app/renderApp.js';
import { createFakeServices } from '../../support/fakeServices.js';

const WEEK = { startDate: '2027-02-08', endDate: '2027-02-12' };

let services;
let api;

beforeEach(() => {
    jest.setSystemTime(new Date('2027-02-01T09:00:00Z'));
    services = createFakeServices();
    api = services.api;
});

async function openLeave(user = api.users.employee) {
    await renderApp({ services, user });
    await pressControl(/^Leave(?! and corrections)/);
}

async function openApprovals() {
    await renderApp({ services, user: api.users.manager });
    await pressControl(/^Approvals/);
}

async function pressFirstApprove() {
    fireEvent.press(screen.getAllByRole('button', { name: 'Approve' })[0]);
    await flushRendering();
}

const listStatuses = () => api.leave.requests.map(request => request.status);

test('a person without requests is told how to make one', async () => {
    await openLeave();

    expect(screen.getByText('No requests yet – tap + to request time off')).toBeOnTheScreen();
});

test('a company without leave types offers no form', async () => {
    api.leave.leaveTypes = [];

    await openLeave();

    expect(screen.getByText('Leave is not set up yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New request' })).toBeNull();
});

test('a request without a decider shows "No approver assigned"', async () => {
    api.createLeaveRequest(api.users.manager, WEEK);
    await openLeave(api.users.manager);

    await pressControl(/8–12 February/);

    expect(screen.getByText('No approver assigned')).toBeOnTheScreen();
});

test('the list and the allowance show a cancellation', async () => {
    api.createLeaveRequest(api.users.employee, WEEK);
    await openLeave();
    await pressControl(/8–12 February/);

    await pressControl('Cancel request');
    await pressControl('Yes, cancel it');
    await pressControl('Back');

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(screen.getByText('22 total · 0 used · 0 pending')).toBeOnTheScreen();
});

test('a request that is gone says so', async () => {
    api.createLeaveRequest(api.users.employee, WEEK);
    await openLeave();
    api.leave.requests = [];

    await pressControl(/8–12 February/);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('a double tap on Approve does not approve the next card', async () => {
    api.createLeaveRequest(api.users.employee, WEEK);
    api.createLeaveRequest(api.users.colleague, WEEK);
    await openApprovals();

    await pressFirstApprove();
    expect(screen.getAllByRole('button', { name: 'Approve' })).toHaveLength(1);
    await pressFirstApprove();

    expect(listStatuses()).toEqual(['approved', 'pending']);
});

test('the next card accepts a tap a second later', async () => {
    api.createLeaveRequest(api.users.employee, WEEK);
    api.createLeaveRequest(api.users.colleague, WEEK);
    await openApprovals();
    await pressFirstApprove();

    await advanceTime(1000);
    await pressFirstApprove();

    expect(listStatuses()).toEqual(['approved', 'approved']);
});

test('a typed reason stays with its request when the card above leaves', async () => {
    const firstRequest = api.createLeaveRequest(api.users.employee, WEEK);
    const secondRequest = api.createLeaveRequest(api.users.colleague, WEEK);
    await openApprovals();
    fireEvent.changeText(screen.getAllByLabelText(/^Reason/)[1], 'Fully booked');
    firstRequest.status = 'cancelled';
    act(() => services.realtime.emit('data:changed', { tags: ['Leave'] }));
    await flushRendering();
    await advanceTime(1000);

    await pressControl('Reject');

    expect(secondRequest).toMatchObject({ status: 'rejected', decisionReason: 'Fully booked' });
});

test('a failed decision is shown and can be tried again', async () => {
    api.createLeaveRequest(api.users.employee, WEEK);
    await openApprovals();
    api.isOffline = true;
    await pressControl('Approve');
    expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();
    api.isOffline = false;

    await pressControl('Approve');

    expect(listStatuses()).toEqual(['approved']);
});

test('approving a request that was just cancelled says so', async () => {
    const request = api.createLeaveRequest(api.users.employee, WEEK);
    await openApprovals();
    request.status = 'cancelled';

    await pressControl('Approve');

    expect(screen.getByText('This request was already decided or cancelled.')).toBeOnTheScreen();
});
