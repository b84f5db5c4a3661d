import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPayslip, createPolicy } from '../../support/documentFixtures.js';
import { createCompany, updateEmployee } from '../../support/fixtures.js';
import { SAMPLE_PDF } from '../../support/sampleFiles.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();

const downloadDocument = (person, { id }) => server.request(person, `GET /documents/${id}/file`);

async function listDocumentIds(person) {
    const { body } = await server.request(person, 'GET /documents');
    return body.items.map(document => document.id).sort();
}

async function createPublishedPayslip() {
    const fixture = await createCompany(server.context);
    const { manager: outsider } = await createCompany(server.context);
    const payslip = await createPayslip(server.context, fixture.employee, '2026-03');
    return { ...fixture, outsider, payslip };
}

test("the list has the caller's payslips and the company-wide documents", async () => {
    const { company, employee, payslip } = await createPublishedPayslip();
    const policy = await createPolicy(server.context, company);
    assert.deepEqual(await listDocumentIds(employee), [payslip.id, policy.id].sort());
});

test('the owner downloads a payslip under its title and month', async () => {
    const { employee, payslip } = await createPublishedPayslip();
    const { headers } = await downloadDocument(employee, payslip);
    assert.equal(headers['content-disposition'], 'attachment; filename="Payslip 2026-03.pdf"');
});

test('anyone in the company downloads a company-wide document', async () => {
    const { company, colleague } = await createCompany(server.context);
    const policy = await createPolicy(server.context, company);
    assert.deepEqual((await downloadDocument(colleague, policy)).body, SAMPLE_PDF);
});

for (const reader of ['colleague', 'manager', 'outsider']) {
    test(`a payslip is not listed for the ${reader}`, async () => {
        const fixture = await createPublishedPayslip();
        assert.deepEqual(await listDocumentIds(fixture[reader]), []);
    });

    test(`the ${reader} cannot download a payslip by its id`, async () => {
        const fixture = await createPublishedPayslip();
        assert.equal((await downloadDocument(fixture[reader], fixture.payslip)).status, 404);
    });
}

test('a company-wide document stays inside its company', async () => {
    const { company, outsider } = await createPublishedPayslip();
    const policy = await createPolicy(server.context, company);
    assert.deepEqual(await listDocumentIds(outsider), []);
    assert.equal((await downloadDocument(outsider, policy)).status, 404);
});

test('a download needs a session', async () => {
    const { payslip } = await createPublishedPayslip();
    assert.equal((await downloadDocument(null, payslip)).status, 401);
});

test('a deactivated owner cannot download', async () => {
    const { employee, payslip } = await createPublishedPayslip();
    await updateEmployee(server.context, employee, { active: false });
    assert.equal((await downloadDocument(employee, payslip)).body.code, 'employee_deactivated');
});

for (const route of [
    'GET /documents/42/file',
    'GET /documents?cursor=x',
    'GET /documents?limit=201',
]) {
    test(`${route} is refused as invalid`, async () => {
        const { employee } = await createCompany(server.context);
        assert.equal((await server.request(employee, route)).body.code, 'validation_failed');
    });
}

test('paging continues after the last document of a page is withdrawn', async () => {
    server.clock.set(Date.now());
    const { employee } = await createPublishedPayslip();
    await createPayslip(server.context, employee, '2026-04');
    const { body: firstPage } = await server.request(employee, 'GET /documents?limit=1');
    await server.db.deleteFrom('documents').where('id', '=', firstPage.items[0].id).execute();

    const { body } = await server.request(
        employee,
        `GET /documents?cursor=${firstPage.nextCursor}`,
    );

    assert.equal(body.items.length, 1);
});

test('the database refuses a payslip without an owner', async () => {
    const { company } = await createCompany(server.context);
    const ownerless = createPayslip(server.context, { id: null, companyId: company.id }, '2026-03');
    await assert.rejects(ownerless, { constraint: 'payslip_has_owner' });
});

test('the database refuses an owner from another company', async () => {
    const { company, outsider } = await createPublishedPayslip();
    const crossCompanyInsert = createPayslip(
        server.context,
        { ...outsider, companyId: company.id },
        '2026-03',
    );
    await assert.rejects(crossCompanyInsert, /foreign key/);
});
