import { sql } from 'kysely';
import { z } from 'zod';
import { RequestError } from '../../errors.js';

export default async function registerHealthRoutes(app, { context }) {
    app.get(
        '/health',
        {
            config: { access: 'public' },
            schema: {
                summary: 'Check that the server can reach its database',
                response: { 200: z.object({ status: z.literal('ok') }) },
            },
        },
        async () => {
            try {
                await sql`select 1`.execute(context.db);
            } catch {
                throw new RequestError(503, 'server_error', 'The database is unavailable');
            }
            return { status: 'ok' };
        },
    );
}
