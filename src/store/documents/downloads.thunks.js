import { callWithToken } from '../session/authorizedCall.js';
import { downloadProgressed, storedFilesListed } from './downloads.slice.js';

const DOCUMENT_FILE_PREFIX = 'document-';

export function getDocumentFileName({ id, contentType }) {
    const [, extension] = contentType.split('/');
    return `${DOCUMENT_FILE_PREFIX}${id}.${extension}`;
}

/** False for other downloads, such as leave attachments. */
export const isDocumentFileName = fileName => fileName.startsWith(DOCUMENT_FILE_PREFIX);

/** Updates the stored file names in the store, and returns them. */
export const refreshStoredFiles =
    () =>
    async (dispatch, _getState, { services }) => {
        const fileNames = await services.files.list();
        dispatch(storedFilesListed(fileNames));
        return fileNames;
    };

export const removeStoredFiles =
    fileNames =>
    async (dispatch, _getState, { services }) => {
        await Promise.all(fileNames.map(fileName => services.files.remove(fileName)));
        await dispatch(refreshStoredFiles());
    };

/** documents must be the complete list. */
export const removeWithdrawnFiles = documents => async dispatch => {
    const publishedFileNames = new Set(documents.map(getDocumentFileName));
    const storedFileNames = await dispatch(refreshStoredFiles());
    const withdrawnFileNames = storedFileNames.filter(
        fileName => isDocumentFileName(fileName) && !publishedFileNames.has(fileName),
    );
    await dispatch(removeStoredFiles(withdrawnFileNames));
};

const downloadToCache =
    ({ path, fileName }) =>
    async (dispatch, _getState, { services }) => {
        const url = `${services.settings.apiUrl}${path}`;
        const onProgress = fraction => dispatch(downloadProgressed({ fileName, fraction }));
        onProgress(0);
        const uri = await dispatch(
            callWithToken(token => services.files.download({ url, token, fileName, onProgress })),
        );
        await dispatch(refreshStoredFiles());
        return uri;
    };

/** Returns the local URI of fileName. Unless it is stored, it is downloaded from the API path. */
export const loadFile =
    ({ path, fileName }) =>
    async (dispatch, _getState, { services, pendingDownloads }) => {
        const storedUri = await services.files.getUri(fileName);
        if (storedUri) {
            return storedUri;
        }
        if (!pendingDownloads.has(fileName)) {
            const download = dispatch(downloadToCache({ path, fileName }));
            pendingDownloads.set(
                fileName,
                download.finally(() => pendingDownloads.delete(fileName)),
            );
        }
        return pendingDownloads.get(fileName);
    };
