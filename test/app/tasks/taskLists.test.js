import { act, screen } from '@testing-library/react-native';
import { advanceTime, flushRendering, pressControl } from '../../support/app/renderApp.js';
import { openTasksTab } from '../../support/app/openTasksTab.js';

const CHECKBOX_NAME = 'Done: Order key cards';
const queryCheckbox = () => screen.queryByRole('checkbox', { name: CHECKBOX_NAME });
const pressCheckbox = () => pressControl(CHECKBOX_NAME, 'checkbox');

test('My tasks has a first-use message', async () => {
    await openTasksTab('manager');
    expect(screen.getByText('Nothing to do right now')).toBeOnTheScreen();
});

test('a task past its due date is listed as overdue', async () => {
    await openTasksTab('employee', { dueDate: '2020-01-06' });
    expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

test('a tick shows before the server answers', async () => {
    const { api, task } = await openTasksTab('employee');
    api.injectFault(`PATCH /tasks/${task.id}`, { delayMs: 5000 });
    await pressCheckbox();
    expect(task.status).toBe('todo');
    expect(queryCheckbox()).toBeChecked();
});

test('a ticked task stays in its row for a moment, then leaves the open list', async () => {
    await openTasksTab('employee');
    await pressCheckbox();
    expect(queryCheckbox()).toBeChecked();
    await advanceTime(1000);
    expect(queryCheckbox()).toBeNull();
});

test('a tick that cannot be sent is undone and reported', async () => {
    const { api } = await openTasksTab('employee');
    api.isOffline = true;
    await pressCheckbox();
    expect(queryCheckbox()).not.toBeChecked();
    expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();
});

test('the last of two quick taps wins, even when the first request is slow', async () => {
    const { api, task } = await openTasksTab('employee');
    api.injectFault(`PATCH /tasks/${task.id}`, { delayMs: 5000 });
    await pressCheckbox();
    await pressCheckbox();
    await advanceTime(6000);
    expect(task.status).toBe('todo');
});

test("a colleague's task cannot be ticked", async () => {
    await openTasksTab('colleague');
    await pressControl('Projects', 'radio');
    await pressControl(/Lobby refresh/);
    expect(screen.getByText('Order key cards')).toBeOnTheScreen();
    expect(queryCheckbox()).toBeNull();
});

test("progress follows a colleague's change", async () => {
    const { realtime, project, task } = await openTasksTab('manager');
    await pressControl('Projects', 'radio');
    task.status = 'done';
    act(() => realtime.emit('data:changed', { tags: [{ type: 'Projects', id: project.id }] }));
    await flushRendering();
    expect(screen.getByText('100%')).toBeOnTheScreen();
});

test('an empty project shows "No tasks yet" and no percentage', async () => {
    const { api } = await openTasksTab('employee');
    api.tasks.clear();
    await pressControl('Projects', 'radio');
    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
});

test('an employee is not offered a new project', async () => {
    await openTasksTab('employee');
    await pressControl('Projects', 'radio');
    expect(screen.queryByRole('button', { name: 'New project' })).toBeNull();
});

test('archiving a project makes its tasks read-only', async () => {
    await openTasksTab('manager');
    await pressControl('Projects', 'radio');
    await pressControl(/Lobby refresh/);
    await pressControl('Project options');
    await pressControl(/Archive project/);
    expect(screen.getByText(/This project is archived/)).toBeOnTheScreen();
    expect(queryCheckbox()).toBeNull();
});
