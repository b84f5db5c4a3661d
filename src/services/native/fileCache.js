import {
    CachesDirectoryPath,
    exists,
    mkdir,
    moveFile,
    readdir,
    unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as generateUuid, validate as isUuid } from 'uuid';
import { createSerialExecutor } from '../../utils/async.js';
import { createNetworkError } from '../api.service.js';

const DOWNLOADS_DIRECTORY_NAME = 'downloads';
const DOWNLOADS_DIRECTORY = `${CachesDirectoryPath}/${DOWNLOADS_DIRECTORY_NAME}`;
// On Android, react-native-blob-util leaves this copy of a request body if the app dies in an upload.
const UPLOAD_BODY_PREFIX = 'rnfb-form-tmp';

const getDownloadPath = fileName => `${DOWNLOADS_DIRECTORY}/${fileName}`;

/** A UUID names a temporary file, or the directory in which the document picker put a copy. */
function isUserData(entryName) {
    return (
        entryName === DOWNLOADS_DIRECTORY_NAME ||
        entryName.startsWith(UPLOAD_BODY_PREFIX) ||
        isUuid(entryName)
    );
}

async function unlinkIfExists(path) {
    if (await exists(path)) {
        await unlink(path);
    }
}

async function getUri(fileName) {
    const path = getDownloadPath(fileName);
    return (await exists(path)) ? `file://${path}` : null;
}

async function listDownloads() {
    return (await exists(DOWNLOADS_DIRECTORY)) ? readdir(DOWNLOADS_DIRECTORY) : [];
}

async function storeDownload({ temporaryPath, fileName, signal }) {
    if (signal.aborted) {
        throw createNetworkError(`The cache was cleared during the download of ${fileName}`);
    }
    await mkdir(DOWNLOADS_DIRECTORY);
    // On iOS, moveFile does not overwrite.
    await unlinkIfExists(getDownloadPath(fileName));
    await moveFile(temporaryPath, getDownloadPath(fileName));
    return getUri(fileName);
}

async function removeUserData() {
    const entryNames = (await readdir(CachesDirectoryPath)).filter(isUserData);
    await Promise.all(entryNames.map(name => unlinkIfExists(`${CachesDirectoryPath}/${name}`)));
}

/**
 * The signed-in person's files. They are in the caches directory, which neither platform backs up.
 * Operations run one at a time, so clear() cannot interleave with store().
 */
export function createFileCache() {
    const runSerially = createSerialExecutor();
    let abortController = new AbortController();

    function clear() {
        abortController.abort();
        abortController = new AbortController();
        return runSerially(removeUserData);
    }

    return {
        /** Returns an AbortSignal that the next clear() aborts. */
        getSignal: () => abortController.signal,
        createTemporaryPath: () => `${CachesDirectoryPath}/${generateUuid()}`,
        removeTemporaryFile: path => runSerially(() => unlinkIfExists(path)),
        store: download => runSerially(() => storeDownload(download)),
        getUri: fileName => runSerially(() => getUri(fileName)),
        list: () => runSerially(listDownloads),
        remove: fileName => runSerially(() => unlinkIfExists(getDownloadPath(fileName))),
        clear,
    };
}
