import { fireEvent, screen } from '@testing-library/react-native';
import { openTasksTab } from '../../support/app/openTasksTab.js';
import { flushRendering, pressControl } from '../../support/app/renderApp.js';

async function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await flushRendering();
}

async function openTaskDetail(userKey) {
    const fixture = await openTasksTab(userKey);
    await pressControl('Projects', 'radio');
    await pressControl(/Lobby refresh/);
    await pressControl(/Order key cards/);
    return fixture;
}

async function fillNewTask(title) {
    const fixture = await openTasksTab('employee');
    await pressControl('New task');
    await typeText('Title', title);
    await pressControl(/^Project:/);
    await pressControl(/Lobby refresh/, 'radio');
    return fixture;
}

async function sendComment(text) {
    await typeText('Write a comment', text);
    await pressControl('Send comment');
}

test('a new task appears in My tasks', async () => {
    await fillNewTask('Water the plants');
    await pressControl('Create task');
    expect(screen.getByRole('checkbox', { name: 'Done: Water the plants' })).toBeOnTheScreen();
});

test('a title over 120 characters is refused beside its field', async () => {
    await fillNewTask('🛎'.repeat(121));
    await pressControl('Create task');
    expect(screen.getByText('Use at most 120 characters')).toBeOnTheScreen();
});

test('a retry after a lost reply creates one task', async () => {
    const { api } = await fillNewTask('Water the plants');
    api.injectFault('POST /tasks', { isReplyLost: true });
    await pressControl('Create task');
    await pressControl('Create task');
    expect(screen.getAllByText('Water the plants')).toHaveLength(1);
});

test('leaving a filled form asks first', async () => {
    await fillNewTask('Water the plants');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
    const { api, task } = await openTaskDetail('manager');
    await pressControl('Edit task');
    await pressControl('Urgent', 'radio');
    await pressControl('Save changes');
    expect(api.listRequests(`PATCH /tasks/${task.id}`)[0].body).toEqual({ priority: 'urgent' });
});

test('the assignee changes the status in one tap', async () => {
    const { task } = await openTaskDetail('employee');
    await pressControl('In progress', 'radio');
    expect(task.status).toBe('in_progress');
});

test('the assignee is not offered editing or deleting', async () => {
    await openTaskDetail('employee');
    expect(screen.queryByRole('button', { name: /Edit task|Delete task/ })).toBeNull();
});

test('a deleted task leaves its project', async () => {
    await openTaskDetail('manager');
    await pressControl('Delete task');
    await pressControl('Delete');
    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
});

test('a task that was deleted elsewhere says that it is gone', async () => {
    const { api } = await openTasksTab('employee');
    api.tasks.clear();
    await pressControl(/Order key cards/);
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('a sent comment moves from the text box to the list', async () => {
    await openTaskDetail('colleague');
    await sendComment('Which supplier?');
    expect(screen.getByText('Which supplier?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
});

test('a comment whose reply was lost is kept, and its retry is not doubled', async () => {
    const { api, task } = await openTaskDetail('colleague');
    const route = `POST /tasks/${task.id}/comments`;
    api.injectFault(route, { isReplyLost: true });
    await sendComment('Which supplier?');
    await pressControl('Send comment');
    expect(api.listRequests(route)).toHaveLength(2);
    expect(api.taskComments.size).toBe(1);
});

test('a second, unsent comment is guarded too', async () => {
    await openTaskDetail('colleague');
    await sendComment('Which supplier?');
    await typeText('Write a comment', 'And how many?');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
