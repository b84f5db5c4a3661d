import { createFakeServices } from '../fakeServices.js';
import { pressControl, renderApp } from './renderApp.js';

/**
 * Opens the Tasks tab as api.users[userKey]. There is one `project`, with one `task` that the
 * manager assigned to the employee. Returns both with the services.
 */
export async function openTasksTab(userKey, taskOverrides) {
    const services = createFakeServices();
    const project = services.api.addProject();
    const task = services.api.addTask({ projectId: project.id, ...taskOverrides });
    await renderApp({ services, user: services.api.users[userKey] });
    await pressControl('Tasks', 'tab');
    return { ...services, project, task };
}
