import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { transfers } from './fakes/blobUtilModule.js';
import { fakeDisk } from './fakes/fileSystem.js';
import { createFileCache } from '../../../src/services/native/fileCache.js';
import { createFilePickerService } from '../../../src/services/native/filePicker.service.js';
import { createFilesService } from '../../../src/services/native/files.service.js';
import { IDLE_TIMEOUT_MS } from '../../../src/services/native/transfer.js';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fileSystem.js'));
jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    types: { pdf: 'application/pdf', images: 'image/*' },
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
}));

// The library puts each copy in a new directory, which iOS names with an uppercase UUID.
const COPY_DIRECTORY = '/caches/E621E1F8-C36C-495A-93FC-0C247A3E6E5F';
const DOCUMENT = {
    uri: 'content://documents/7',
    name: 'note.pdf',
    type: 'application/pdf',
    size: 8,
};

let files;
let filePicker;

function pickAttachment(overrides) {
    pick.mockResolvedValue([{ ...DOCUMENT, ...overrides }]);
    return filePicker.pickAttachment();
}

/** `outcome` resolves to the body of the reply or to the error. */
async function startUpload(documentOverrides) {
    const upload = files.upload({
        url: 'https://noonbell.example.com/leave-requests',
        token: 'abc',
        fields: { startHalf: false },
        file: await pickAttachment(documentOverrides),
    });
    return { transfer: transfers.at(-1), outcome: upload.catch(error => error) };
}

beforeEach(() => {
    const fileCache = createFileCache();
    files = createFilesService(fileCache);
    filePicker = createFilePickerService(fileCache);
    fakeDisk.reset();
    keepLocalCopy.mockImplementation(async ({ files: [{ uri, fileName }] }) => {
        const path = `${COPY_DIRECTORY}/${fileName}`;
        fakeDisk.writeFile(path, '%PDF-1.7');
        return [{ status: 'success', sourceUri: uri, localUri: `file://${path}` }];
    });
});

describe('picking', () => {
    test('returns a local copy with the name, type and size of the original', async () => {
        expect(await pickAttachment()).toEqual({
            ...DOCUMENT,
            uri: `file://${COPY_DIRECTORY}/attachment`,
        });
    });

    test('supplies a name and a size that the provider omits', async () => {
        const file = await pickAttachment({ name: null, size: null });

        expect(file).toMatchObject({ name: 'attachment', size: 8 });
    });

    test('returns null when it is cancelled', async () => {
        pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

        expect(await filePicker.pickAttachment()).toBeNull();
    });

    test('rejects when the file cannot be copied', async () => {
        keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

        await expect(pickAttachment()).rejects.toThrow('No space left');
    });

    test('leaves no copy after clear()', async () => {
        await pickAttachment();

        await files.clear();

        expect(fakeDisk.listFiles()).toEqual([]);
    });

    test('leaves no copy when clear() runs while the picker is open', async () => {
        pick.mockImplementation(() => files.clear().then(() => [DOCUMENT]));

        expect(await filePicker.pickAttachment()).toBeNull();
        expect(fakeDisk.listFiles()).toEqual([]);
    });
});

describe('an upload', () => {
    test('sends the fields as text and the file last', async () => {
        const { transfer } = await startUpload();

        expect(transfer.formParts).toEqual([
            { name: 'startHalf', data: 'false' },
            {
                name: 'file',
                filename: 'note.pdf',
                data: `ReactNativeBlobUtil-file://${COPY_DIRECTORY}/attachment`,
            },
        ]);
    });

    test('keeps a file name inside the quoted string of its header', async () => {
        const { transfer } = await startUpload({ name: 'baja "médica"\r\n\\.pdf' });

        expect(transfer.formParts.at(-1).filename).toBe('baja %22médica%22%0D%0A%5C.pdf');
    });

    test.each([
        [201, '{"id":"1"}', { id: '1' }],
        [413, '{"code":"file_too_large","message":"Too large"}', { code: 'file_too_large' }],
        [200, '<html>', { code: 'network_error' }],
    ])('with the reply %i %s gives %j', async (status, body, expected) => {
        const { transfer, outcome } = await startUpload();

        transfer.reply({ status, body });

        expect(await outcome).toMatchObject(expected);
    });

    test('continues while bytes are sent', async () => {
        const { transfer } = await startUpload();

        jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
        transfer.sendPart(4, 8);
        jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

        expect(transfer.isCancelled).toBe(false);
    });
});
