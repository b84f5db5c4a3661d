import { getViewer } from './access.js';
import { addProjectRoutes } from './projectRoutes.js';
import { addTaskRoutes } from './taskRoutes.js';

export default async function registerTaskRoutes(app, { context }) {
    app.decorateRequest('viewer', null);
    app.addHook('preHandler', async request => {
        request.viewer = await getViewer(context.db, request.actor);
    });
    addProjectRoutes(app, context);
    addTaskRoutes(app, context);
}
