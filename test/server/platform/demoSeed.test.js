import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DEMO_LOGINS, seedDemoCompany } from '../../../dev/demo/seed.js';
import { setUpTestServer } from '../../support/server.js';

for (const [timezone, now] of [
    ['Europe/Madrid', '2027-03-28T01:30:00Z'],
    ['Asia/Kolkata', '2027-12-31T18:00:00Z'],
    ['America/Los_Angeles', '2028-01-01T20:00:00Z'],
    ['Pacific/Auckland', '2028-02-28T21:00:00Z'],
]) {
    describe(`the demo company, seeded in ${timezone} at ${now}`, () => {
        const server = setUpTestServer();

        test('lets every login sign in and start Off', async () => {
            process.env.TZ = timezone;
            server.clock.set(now);

            await seedDemoCompany(server.context);

            for (const { email, password } of DEMO_LOGINS) {
                const session = await server.request(null, 'POST /auth/login', { email, password });
                assert.equal((await server.request(session.body, 'GET /clock')).body.state, 'off');
            }
        });
    });
}
