import { readFile, stat } from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import { createNetworkError, parseApiReply } from '../api.service.js';
import { runTransfer } from './transfer.js';

/** Throws an ApiError unless the body at `path` is a complete file from the API. */
async function verifyDownload(response, path) {
    const { status, headers: headerValues } = response.info();
    const headers = new Headers(headerValues);
    // A Wi-Fi portal also answers 200, but without Content-Disposition.
    if (status !== 200 || !headers.has('content-disposition')) {
        parseApiReply({ status, text: await readFile(path, 'utf8') });
        throw createNetworkError(`Reply with status ${status} is not a file`);
    }
    // On iOS, the library ignores write errors such as a full disk.
    const { size } = await stat(path);
    const expectedSize = Number(headers.get('content-length') ?? size);
    if (size !== expectedSize) {
        throw createNetworkError(`Stored ${size} of ${expectedSize} bytes`);
    }
}

/** Percent-encodes what would end the quoted string, which the library writes without escaping. */
function escapeFileName(fileName) {
    return fileName.replace(/["\\\r\n]/g, encodeURIComponent);
}

export function createFilesService(fileCache) {
    async function download({ url, token, fileName, onProgress }) {
        const signal = fileCache.getSignal();
        const path = fileCache.createTemporaryPath();
        const request = { method: 'GET', url, token, path, signal, onProgress };
        try {
            await verifyDownload(await runTransfer(request), path);
            return await fileCache.store({ temporaryPath: path, fileName, signal });
        } finally {
            await fileCache.removeTemporaryFile(path);
        }
    }

    async function upload({ url, token, fields, file }) {
        const formParts = [
            ...Object.entries(fields).map(([name, value]) => ({ name, data: String(value) })),
            {
                name: 'file',
                filename: escapeFileName(file.name),
                data: BlobUtil.wrap(file.uri.replace('file://', '')),
            },
        ];
        const signal = fileCache.getSignal();
        const response = await runTransfer({ method: 'POST', url, token, formParts, signal });
        return parseApiReply({ status: response.info().status, text: await response.text() });
    }

    const { getUri, list, remove, clear } = fileCache;
    return { download, upload, getUri, list, remove, clear };
}
