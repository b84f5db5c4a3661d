import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    createCompany,
    createEmployee,
    createTeam,
    updateEmployee,
} from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();

async function listNames(person, queryString = '') {
    const { body } = await server.request(person, `GET /people?${queryString}`);
    return body.items.map(item => item.fullName);
}

test('the directory lists only active people of the same company', async () => {
    const { employee, colleague } = await createCompany(server.context);
    await createCompany(server.context);
    await updateEmployee(server.context, colleague, { active: false });

    assert.deepEqual(await listNames(employee), ['Eva Lund', 'Marta Ruiz']);
});

test('search ignores case and accents', async () => {
    const { employee, team } = await createCompany(server.context);
    await createEmployee(server.context, team, { fullName: 'Inés Prado' });

    assert.deepEqual(await listNames(employee, 'search=INES'), ['Inés Prado']);
});

test('a percent sign in a search is text, not a wildcard', async () => {
    const { employee } = await createCompany(server.context);

    assert.deepEqual(await listNames(employee, 'search=%25'), []);
});

test('the next page continues after the cursor', async () => {
    const { employee } = await createCompany(server.context);
    const { nextCursor } = (await server.request(employee, 'GET /people?limit=2')).body;

    assert.deepEqual(await listNames(employee, `cursor=${nextCursor}`), ['Marta Ruiz']);
});

test('a page of more than 200 items is refused', async () => {
    const { employee } = await createCompany(server.context);

    assert.equal((await server.request(employee, 'GET /people?limit=201')).status, 400);
});

test("the profile names the team's manager when the direct manager has left", async () => {
    const { company, employee } = await createCompany(server.context);
    const { manager } = await createTeam(server.context, company, {
        name: 'Spa',
        managerName: 'Leo Marsh',
    });
    await updateEmployee(server.context, employee, { managerId: manager.id });
    await updateEmployee(server.context, manager, { active: false });

    const { body } = await server.request(employee, 'GET /me');

    assert.equal(body.employee.managerName, 'Marta Ruiz');
});
