import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { emitDataChanged } from '../../../server/src/realtime/emit.js';
import { getEmployeeRoom } from '../../../server/src/realtime/rooms.js';
import { createCompany } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();

for (const [description, request, expectedStatus, expectedCode] of [
    ['an unknown route', { url: '/nothing' }, 404, 'not_found'],
    ['a malformed URL', { url: '/%zz' }, 400, 'bad_request'],
    ['malformed JSON', { payload: '{"email":' }, 400, 'bad_request'],
    ['a JSON body that is not an object', { payload: 'null' }, 400, 'validation_failed'],
    [
        'a body over 256 KB',
        { payload: JSON.stringify({ email: 'a'.repeat(256 * 1024) }) },
        413,
        'payload_too_large',
    ],
    [
        'another content type',
        { headers: { 'content-type': 'application/xml' } },
        415,
        'unsupported_media_type',
    ],
]) {
    test(`${description} is refused as {code, message}`, async () => {
        const reply = await server.app.inject({
            method: 'POST',
            url: '/auth/login',
            headers: { 'content-type': 'application/json' },
            payload: '{}',
            ...request,
        });

        assert.equal(reply.statusCode, expectedStatus);
        assert.equal(reply.json().code, expectedCode);
        assert.equal(typeof reply.json().message, 'string');
    });
}

test('the health check needs no token', async () => {
    assert.deepEqual((await server.request(null, 'GET /health')).body, { status: 'ok' });
});

test('a private reply may not be cached', async () => {
    const { employee } = await createCompany(server.context);

    assert.equal((await server.request(employee, 'GET /me')).headers['cache-control'], 'no-store');
});

test('a refusal carries the security headers', async () => {
    const { headers } = await server.request(null, 'GET /me');

    assert.equal(headers['x-content-type-options'], 'nosniff');
});

test('the OpenAPI document describes a request from its schema', async () => {
    const { body } = await server.request(null, 'GET /openapi.json');

    const { schema } = body.paths['/clock-events'].post.requestBody.content['application/json'];
    assert.deepEqual(schema.required, ['id', 'type', 'at', 'createdOffline']);
});

test('an event of a transaction that rolls back is not emitted', async () => {
    const { employee } = await createCompany(server.context);
    const socket = await server.connectSocket(employee);

    const transaction = runInTransaction(server.context, async context => {
        emitDataChanged(context, [getEmployeeRoom(employee.id)], ['Leave']);
        throw new Error('Rolled back');
    });
    await assert.rejects(transaction, /Rolled back/);
    await server.flushEvents();

    assert.deepEqual(socket.listEvents('data:changed'), []);
});

test('an event for no rooms reaches nobody', async () => {
    const { employee } = await createCompany(server.context);
    const socket = await server.connectSocket(employee);

    emitDataChanged(server.context, [], ['Leave']);
    await server.flushEvents();

    assert.deepEqual(socket.listEvents('data:changed'), []);
});
