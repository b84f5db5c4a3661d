import assert from 'node:assert/strict';
import { before, beforeEach, describe, test } from 'node:test';
import { setUpTestServer } from '../../support/server.js';
import { PUBLIC_ROUTES, ROUTE_CASES } from './routeCases.js';
import { NOW, createAccessScenario } from './scenario.js';

const REFUSED_OUTSIDERS_BY_AUDIENCE = {
    anyone: [],
    company: ['otherCompanyManager'],
    team: ['otherCompanyManager', 'otherTeamManager'],
    participants: ['otherCompanyManager', 'otherTeamManager', 'colleague'],
};
// 422 is the reply to an unknown id in a body. A colleague gets 403 where they lack the manager
// role or can see the record that they may not change.
const REFUSAL_STATUSES_BY_OUTSIDER = {
    otherCompanyManager: [404, 422],
    otherTeamManager: [404],
    colleague: [403, 404],
};

const server = setUpTestServer();

beforeEach(() => server.clock.set(NOW));

test('every route of the server is either listed as public or has an access case', () => {
    const registeredRoutes = Object.entries(server.app.swagger().paths).flatMap(
        ([path, operations]) =>
            Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
    );

    assert.deepEqual(
        registeredRoutes.sort(),
        [...PUBLIC_ROUTES, ...Object.keys(ROUTE_CASES)].sort(),
    );
});

for (const [route, buildCase] of Object.entries(ROUTE_CASES)) {
    describe(route, () => {
        let scenario;

        function sendAs(personName, overrides) {
            const { parameter, query, body } = { ...buildCase(scenario), ...overrides };
            const url = `${route.replace(/{\w+}/, parameter)}?${new URLSearchParams(query)}`;
            return server.request(scenario[personName], url, body);
        }

        before(async () => {
            server.clock.set(NOW);
            scenario = await createAccessScenario(server);
        });

        test('refuses a request without a token', async () => {
            assert.equal((await sendAs(null)).status, 401);
        });

        test('refuses a deactivated person', async () => {
            assert.equal((await sendAs('deactivatedManager')).body.code, 'employee_deactivated');
        });

        if (route.includes('{')) {
            test('refuses a malformed path parameter', async () => {
                assert.equal(
                    (await sendAs('manager', { parameter: 'not-an-id' })).body.code,
                    'validation_failed',
                );
            });
        }

        for (const [outsider, refusalStatuses] of Object.entries(REFUSAL_STATUSES_BY_OUTSIDER)) {
            test(`gives ${outsider} nothing that is not theirs`, async () => {
                const { status, body } = await sendAs(outsider);

                const isRefused =
                    REFUSED_OUTSIDERS_BY_AUDIENCE[buildCase(scenario).audience].includes(outsider);
                const hiddenValues = scenario.hiddenValuesByOutsider[outsider];
                assert.ok(
                    isRefused ? refusalStatuses.includes(status) : status < 500,
                    `Unexpected ${status} ${body.code}`,
                );
                assert.deepEqual(
                    hiddenValues.filter(value => JSON.stringify(body).includes(value)),
                    [],
                );
            });
        }

        // Last, because it may change the scenario. It shows that the refusals above were about access.
        test('accepts the same request from a permitted person', async () => {
            const { status, body } = await sendAs(buildCase(scenario).sender ?? 'employee');

            assert.equal(status, 200, body.message);
        });
    });
}
