import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '@noonbell/domain/limits.js';
import { createLeaveType } from '../../support/leaveFixtures.js';
import {
    SAMPLE_HEIC,
    SAMPLE_HTML,
    SAMPLE_JPEG,
    SAMPLE_PDF,
    SAMPLE_PNG,
} from '../../support/sampleFiles.js';
import { getOutcome, setUpLeaveScenario } from './scenario.js';

const { server, scenario } = setUpLeaveScenario();

async function uploadRequest({ content = SAMPLE_PDF, fileName = 'note.pdf', ...overrides } = {}) {
    const form = new FormData();
    Object.entries(scenario.buildInput(overrides)).forEach(([name, value]) =>
        form.append(name, value),
    );
    if (content) {
        form.append('file', new Blob([content], { type: 'application/pdf' }), fileName);
    }
    const response = await fetch(`${server.url}/leave-requests/with-attachment`, {
        method: 'POST',
        headers: { authorization: `Bearer ${scenario.employee.token}` },
        body: form,
    });
    return { status: response.status, body: await response.json() };
}

const getAttachment = ({ id }, person) =>
    server.request(person, `GET /leave-requests/${id}/attachment`);
const countStoredFiles = async () => (await readdir(server.context.config.filesDirectory)).length;

test('a type that requires an attachment is accepted only with one', async () => {
    const { id: leaveTypeId } = await createLeaveType(server.context, scenario.company, {
        name: 'Sick',
        kind: 'sick',
        countsAgainstAllowance: false,
        requiresAttachment: true,
    });

    assert.deepEqual(getOutcome(await scenario.postRequest({ leaveTypeId })), [
        400,
        'leave_attachment_required',
    ]);
    assert.equal((await uploadRequest({ leaveTypeId })).status, 200);
});

test('an upload keeps the flags, the note and the file name', async () => {
    const values = { startHalf: true, endHalf: false, note: 'Revisión 🙂' };

    const { body } = await uploadRequest({ ...values, fileName: 'Parte médico.pdf' });

    assert.deepEqual(
        [body.days, body.note, body.attachmentName],
        [4.5, 'Revisión 🙂', 'Parte médico.pdf'],
    );
});

test('the requester and the approver can download the attachment', async () => {
    const { body: request } = await uploadRequest();

    assert.deepEqual((await getAttachment(request, scenario.employee)).body, SAMPLE_PDF);
    assert.deepEqual((await getAttachment(request, scenario.manager)).body, SAMPLE_PDF);
});

test("a colleague's attachment is a 404", async () => {
    const { body: request } = await uploadRequest();

    assert.equal((await getAttachment(request, scenario.colleague)).status, 404);
});

for (const [contentType, content] of Object.entries({
    'image/jpeg': SAMPLE_JPEG,
    'image/png': SAMPLE_PNG,
    'image/heic': SAMPLE_HEIC,
})) {
    test(`${contentType} content is served as such, whatever its name`, async () => {
        const { body: request } = await uploadRequest({ content });

        const { headers } = await getAttachment(request, scenario.employee);

        assert.equal(headers['content-type'], contentType);
    });
}

for (const [description, overrides, expectedOutcome] of [
    ['HTML named .pdf', { content: SAMPLE_HTML }, [415, 'file_type_not_allowed']],
    [
        'a file over 20 MB',
        { content: Buffer.concat([SAMPLE_PDF], MAX_FILE_BYTES + 1) },
        [413, 'file_too_large'],
    ],
    ['an upload without a file', { content: null }, [400, 'validation_failed']],
    [
        'a large upload with an invalid date',
        { endDate: 'soon', content: Buffer.concat([SAMPLE_PDF], MAX_FILE_BYTES) },
        [400, 'validation_failed'],
    ],
    ['an upload over the allowance', { endDate: '2027-06-30' }, [409, 'leave_allowance_exceeded']],
]) {
    test(`${description} is refused and stores nothing`, async () => {
        const initialFileCount = await countStoredFiles();

        assert.deepEqual(getOutcome(await uploadRequest(overrides)), expectedOutcome);
        assert.equal(await countStoredFiles(), initialFileCount);
        assert.equal((await scenario.getBalance()).pendingDays, 0);
    });
}

test('a JSON body is not an upload', async () => {
    const route = 'POST /leave-requests/with-attachment';

    const reply = await server.request(scenario.employee, route, scenario.buildInput());

    assert.deepEqual(getOutcome(reply), [400, 'validation_failed']);
});

test('an upload sent again keeps one file', async () => {
    const id = randomUUID();
    await uploadRequest({ id });
    const fileCount = await countStoredFiles();

    assert.equal((await uploadRequest({ id })).status, 200);
    assert.equal(await countStoredFiles(), fileCount);
    assert.deepEqual((await getAttachment({ id }, scenario.employee)).body, SAMPLE_PDF);
});
