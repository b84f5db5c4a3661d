import { transfers } from './fakes/blobUtilModule.js';
import { fakeDisk } from './fakes/fileSystem.js';
import { createFileCache } from '../../../src/services/native/fileCache.js';
import { createFilesService } from '../../../src/services/native/files.service.js';
import { IDLE_TIMEOUT_MS } from '../../../src/services/native/transfer.js';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fileSystem.js'));

const FILE_URL = 'https://noonbell.example.com/documents/1/file';
const FILE_NAME = 'payslip.pdf';
const FILE_REPLY = {
    status: 200,
    headers: { 'Content-Disposition': 'attachment', 'Content-Length': '8' },
    body: '%PDF-1.7',
};
const NETWORK_ERROR = { status: 0, code: 'network_error' };

let files;

/** `outcome` resolves to the URI of the file or to the error. */
function startDownload(onProgress) {
    const download = files.download({
        url: FILE_URL,
        token: 'abc',
        fileName: FILE_NAME,
        onProgress,
    });
    return { transfer: transfers.at(-1), outcome: download.catch(error => error) };
}

function downloadWithReply(reply) {
    const { transfer, outcome } = startDownload();
    transfer.reply(reply);
    return outcome;
}

beforeEach(() => {
    fakeDisk.reset();
    files = createFilesService(createFileCache());
});

test('a downloaded file is listed and has a URI', async () => {
    const uri = await downloadWithReply(FILE_REPLY);

    expect(fakeDisk.readFile(uri)).toBe(FILE_REPLY.body);
    expect(await files.getUri(FILE_NAME)).toBe(uri);
    expect(await files.list()).toEqual([FILE_NAME]);
});

test('a download sends the bearer token and follows no redirect', () => {
    expect(startDownload().transfer).toMatchObject({
        url: FILE_URL,
        headers: { Authorization: 'Bearer abc' },
        options: { followRedirect: false },
    });
});

test('a file is not cached while its download runs', async () => {
    startDownload().transfer.receivePart('%PDF', 8);

    expect(await files.getUri(FILE_NAME)).toBeNull();
    expect(await files.list()).toEqual([]);
});

test.each([
    [8, 0.5],
    [-1, 0],
])('4 bytes of a total of %i are the progress %d', (totalBytes, expected) => {
    const onProgress = jest.fn();

    startDownload(onProgress).transfer.receivePart('%PDF', totalBytes);

    expect(onProgress).toHaveBeenCalledWith(expected);
});

test('a second download replaces the stored file', async () => {
    await downloadWithReply(FILE_REPLY);

    const uri = await downloadWithReply({ ...FILE_REPLY, body: '%PDF-2.0' });

    expect(fakeDisk.readFile(uri)).toBe('%PDF-2.0');
});

test('a refusal by the API keeps its status and code, and leaves no file', async () => {
    const body = JSON.stringify({ code: 'session_expired', message: 'Sign in again' });

    const error = await downloadWithReply({ status: 401, body });

    expect(error).toMatchObject({ status: 401, code: 'session_expired' });
    expect(fakeDisk.listFiles()).toEqual([]);
});

test.each([
    ['a portal page with status 200', { status: 200, body: '<html>' }],
    ['a portal page with status 401', { status: 401, body: '<html>' }],
    ['JSON with status 200', { status: 200, body: '{}' }],
    ['a redirect', { status: 302, body: '' }],
    ['partial content', { ...FILE_REPLY, status: 206 }],
    ['a body shorter than Content-Length', { ...FILE_REPLY, body: '%PDF' }],
])('%s is a network error and leaves no file', async (_name, reply) => {
    expect(await downloadWithReply(reply)).toMatchObject(NETWORK_ERROR);
    expect(fakeDisk.listFiles()).toEqual([]);
});

test('an interrupted download leaves no file', async () => {
    const { transfer, outcome } = startDownload();

    transfer.receivePart('%PDF', 8);
    transfer.fail('Download interrupted.');

    expect(await outcome).toMatchObject(NETWORK_ERROR);
    expect(fakeDisk.listFiles()).toEqual([]);
});

test('a stalled download is cancelled and leaves no file', async () => {
    const { transfer, outcome } = startDownload();

    transfer.receivePart('%PDF', 8);
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

    expect(await outcome).toMatchObject(NETWORK_ERROR);
    expect(transfer.isCancelled).toBe(true);
    expect(fakeDisk.listFiles()).toEqual([]);
});

test('a slow download continues while bytes arrive', () => {
    const { transfer } = startDownload();

    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    transfer.receivePart('%PDF', 8);
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

    expect(transfer.isCancelled).toBe(false);
});

test('remove() deletes a stored file and is idempotent', async () => {
    await downloadWithReply(FILE_REPLY);

    await Promise.all([files.remove(FILE_NAME), files.remove(FILE_NAME)]);

    expect(fakeDisk.listFiles()).toEqual([]);
});

describe('clear()', () => {
    test('deletes stored files and what a killed app left behind, and nothing else', async () => {
        await downloadWithReply(FILE_REPLY);
        startDownload().transfer.receivePart('%PDF', 8);
        fakeDisk.writeFile('/caches/rnfb-form-tmp123', 'request body');
        fakeDisk.writeFile('/caches/http-cache/journal', 'system data');

        await createFilesService(createFileCache()).clear();

        expect(fakeDisk.listFiles()).toEqual(['/caches/http-cache/journal']);
    });

    test('cancels a running download', async () => {
        const { transfer } = startDownload();

        await files.clear();

        expect(transfer.isCancelled).toBe(true);
    });

    test.each([0, 2, 4, 8, 16, 32])(
        'leaves no file when called %i microtasks after the reply',
        async microtaskCount => {
            const outcome = downloadWithReply(FILE_REPLY);
            for (let index = 0; index < microtaskCount; index += 1) {
                await Promise.resolve();
            }

            await Promise.all([files.clear(), outcome]);

            expect(fakeDisk.listFiles()).toEqual([]);
        },
    );

    test('does not affect a later download', async () => {
        await files.clear();

        await downloadWithReply(FILE_REPLY);

        expect(await files.list()).toEqual([FILE_NAME]);
    });
});
