import { open } from 'node:fs/promises';
import contentDisposition from 'content-disposition';
import { EXTENSIONS_BY_CONTENT_TYPE, resolveStoragePath } from './storage.js';

const MAX_NAME_LENGTH = 120;
const UNSAFE_NAME_PATTERN = /[\p{C}\s/\\:*?"<>|]+/gu;

function buildDownloadName(fileName, contentType) {
    const plainName = fileName.replace(UNSAFE_NAME_PATTERN, ' ').replace(/^[. ]+/, '');
    const name = [...plainName].slice(0, MAX_NAME_LENGTH).join('').trim() || 'file';
    const extensions = EXTENSIONS_BY_CONTENT_TYPE[contentType];
    const hasExtension = extensions.some(extension => name.toLowerCase().endsWith(extension));
    return hasExtension ? name : name + extensions[0];
}

/**
 * Streams a stored file as the reply; a route handler returns this promise after it has authorised
 * the caller. fileName may be any text: it is reduced to a plain name with the type's extension.
 * The app accepts a download only with the Content-Disposition header that this sets.
 */
export async function sendFile(context, reply, { storagePath, contentType, fileName }) {
    const downloadName = buildDownloadName(fileName, contentType);
    const fallback = downloadName.replace(/[^ -~]/gu, '_');
    const fileHandle = await open(resolveStoragePath(context, storagePath));
    const { size } = await fileHandle.stat();
    return reply
        .type(contentType)
        .header('content-length', size)
        .header('content-disposition', contentDisposition(downloadName, { fallback }))
        .send(fileHandle.createReadStream());
}
