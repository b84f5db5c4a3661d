import assert from 'node:assert/strict';
import { createReadStream } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { afterEach, beforeEach, test } from 'node:test';
import { MAX_FILE_BYTES } from '@noonbell/domain/limits.js';
import contentDisposition from 'content-disposition';
import Fastify from 'fastify';
import { UncertainCommitError } from '../../../server/src/database/transaction.js';
import { sendFile } from '../../../server/src/files/sendFile.js';
import { SUPPORTED_CONTENT_TYPES, storeFile } from '../../../server/src/files/storage.js';
import { createLogger } from '../../../server/src/logger.js';
import {
    SAMPLE_HEIC,
    SAMPLE_HTML,
    SAMPLE_JPEG,
    SAMPLE_PDF,
    SAMPLE_PNG,
} from '../../support/sampleFiles.js';

const context = { config: {}, logger: createLogger('silent') };
let filesDirectory;

beforeEach(async () => {
    filesDirectory = await mkdtemp(join(tmpdir(), 'noonbell-storage-'));
    context.config.filesDirectory = filesDirectory;
});
afterEach(() => rm(filesDirectory, { recursive: true }));

function storeContent(
    content,
    { contentTypes = SUPPORTED_CONTENT_TYPES, saveRecord = file => file } = {},
) {
    return storeFile(context, { stream: Readable.from(content), contentTypes }, saveRecord);
}

async function assertRejectsWithoutFile(promise, expectedError) {
    await assert.rejects(promise, expectedError);
    assert.deepEqual(await readdir(filesDirectory), []);
}

async function downloadPdf(fileName) {
    const file = await storeContent(SAMPLE_PDF);
    return Fastify()
        .get('/', (_request, reply) => sendFile(context, reply, { ...file, fileName }))
        .inject('/');
}

for (const [contentType, content] of [
    ['application/pdf', SAMPLE_PDF],
    ['image/jpeg', SAMPLE_JPEG],
    ['image/png', SAMPLE_PNG],
    ['image/heic', SAMPLE_HEIC],
]) {
    test(`${contentType} is recognised by its content`, async () => {
        assert.equal((await storeContent(content)).contentType, contentType);
    });
}

test('content of an unsupported type is refused', () =>
    assertRejectsWithoutFile(storeContent(SAMPLE_HTML), { code: 'file_type_not_allowed' }));

test('an empty file is refused', () =>
    assertRejectsWithoutFile(storeContent([]), { code: 'file_type_not_allowed' }));

test("a supported type outside the caller's list is refused", () =>
    assertRejectsWithoutFile(storeContent(SAMPLE_PNG, { contentTypes: ['application/pdf'] }), {
        code: 'file_type_not_allowed',
    }));

test('a file of exactly 20 MB is stored', async () => {
    const file = await storeContent(Buffer.concat([SAMPLE_PDF], MAX_FILE_BYTES));
    assert.equal(file.sizeBytes, MAX_FILE_BYTES);
});

test('an endless stream is refused once it passes 20 MB', async () => {
    function* generateChunks() {
        while (true) {
            yield Buffer.concat([SAMPLE_PDF], 1024 ** 2);
        }
    }
    await assertRejectsWithoutFile(storeContent(generateChunks()), { code: 'file_too_large' });
});

test('an interrupted stream leaves no file', async () => {
    function* generateChunks() {
        yield SAMPLE_PDF;
        throw new Error('Connection reset');
    }
    await assertRejectsWithoutFile(storeContent(generateChunks()), /Connection reset/);
});

test('a stream that fails before its first chunk leaves no file', async () => {
    const stream = createReadStream(join(filesDirectory, 'missing.pdf'));
    const result = storeFile(
        context,
        { stream, contentTypes: SUPPORTED_CONTENT_TYPES },
        file => file,
    );
    await assertRejectsWithoutFile(result, { code: 'ENOENT' });
});

test('a failed database write leaves no file', async () => {
    const saveRecord = () => Promise.reject(new Error('Insert failed'));
    await assertRejectsWithoutFile(storeContent(SAMPLE_PDF, { saveRecord }), /Insert failed/);
});

test('an unwritable directory is reported with the name of its setting', async () => {
    await writeFile(join(filesDirectory, 'regular-file'), '');
    context.config.filesDirectory = join(filesDirectory, 'regular-file', 'files');
    await assert.rejects(storeContent(SAMPLE_PDF), /FILES_DIRECTORY is not writable/);
});

test('a download has the stored bytes, type and length', async () => {
    const { headers, rawPayload } = await downloadPdf('Handbook');
    assert.deepEqual(rawPayload, SAMPLE_PDF);
    assert.equal(headers['content-type'], 'application/pdf');
    assert.equal(Number(headers['content-length']), SAMPLE_PDF.length);
});

for (const [fileName, expectedName] of [
    ['Nómina de Inés', 'Nómina de Inés.pdf'],
    ['給与明細 🎉.PDF', '給与明細 🎉.PDF'],
    ['The "final" copy.pdf', 'The final copy.pdf'],
    ['../../notes/secret', 'notes secret.pdf'],
    ['one\r\nSet-Cookie: two', 'one Set-Cookie two.pdf'],
    ['page.html', 'page.html.pdf'],
    ['..', 'file.pdf'],
]) {
    test(`${JSON.stringify(fileName)} downloads as ${expectedName}`, async () => {
        const { headers } = await downloadPdf(fileName);
        const { parameters } = contentDisposition.parse(headers['content-disposition']);
        assert.equal(parameters.filename, expectedName);
    });
}

test('a file is kept when its record may have been committed', async () => {
    const saveRecord = () => Promise.reject(new UncertainCommitError(new Error('Connection lost')));

    await assert.rejects(storeContent(SAMPLE_PDF, { saveRecord }), UncertainCommitError);

    assert.equal((await readdir(filesDirectory)).length, 1);
});
