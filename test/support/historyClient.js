import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { parseEvents } from './eventText.js';
import { insertClockEvents } from './fixtures.js';

/** Returns shortcuts to the history API of a setUpTestServer server. Events are parseEvents text. */
export function createHistoryClient(server) {
    const client = {
        recordEvents: (person, ...eventArguments) =>
            insertClockEvents(
                server.context,
                person,
                parseEvents(...eventArguments).map(({ type, at }) => [type, at]),
            ),

        async listDays(person, startDate, endDate = startDate) {
            const route = `GET /work-days?startDate=${startDate}&endDate=${endDate}`;
            return (await server.request(person, route)).body.days;
        },

        getDay: async (person, date) =>
            (await server.request(person, `GET /work-days/${date}`)).body,

        postClockAction(person, type, overrides) {
            const at = server.clock.now().toISOString();
            const action = { id: randomUUID(), type, at, createdOffline: false, ...overrides };
            return server.request(person, 'POST /clock-events', action);
        },

        async requestCorrection(person, date, text, overrides) {
            const { events } = await client.getDay(person, date);
            return server.request(person, 'POST /corrections', {
                id: randomUUID(),
                date,
                recordedEventIds: events.map(event => event.id),
                proposedEvents: parseEvents(date, text),
                reason: 'My phone was off',
                ...overrides,
            });
        },

        decideCorrection: (person, { id }, status, reason) =>
            server.request(person, `POST /corrections/${id}/decision`, { status, reason }),

        /** Requests a correction as employee and approves it as manager. */
        async correctDay({ employee, manager }, date, text) {
            const { body } = await client.requestCorrection(employee, date, text);
            const reply = await client.decideCorrection(manager, body, 'approved');
            assert.equal(reply.body.status, 'approved', body.message ?? reply.body.message);
            return reply.body;
        },
    };
    return client;
}
