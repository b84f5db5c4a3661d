import { randomUUID } from 'node:crypto';
import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_FILE_BYTES } from '@noonbell/domain/limits.js';
import { fileTypeFromFile } from 'file-type';
import { UncertainCommitError } from '../database/transaction.js';
import { RequestError } from '../errors.js';

const MAX_FILE_MEGABYTES = MAX_FILE_BYTES / 1024 ** 2;

export const EXTENSIONS_BY_CONTENT_TYPE = {
    'application/pdf': ['.pdf'],
    'image/jpeg': ['.jpg', '.jpeg'],
    'image/png': ['.png'],
    'image/heic': ['.heic'],
};

/** PDF, JPEG, PNG and HEIC. */
export const SUPPORTED_CONTENT_TYPES = Object.keys(EXTENSIONS_BY_CONTENT_TYPE);

export class FileTooLargeError extends RequestError {
    constructor() {
        super(413, 'file_too_large', `The file exceeds ${MAX_FILE_MEGABYTES} MB`, {
            maxMegabytes: MAX_FILE_MEGABYTES,
        });
    }
}

export function resolveStoragePath(context, storagePath) {
    return join(context.config.filesDirectory, storagePath);
}

/** Returns the type of the file's content. Throws a RequestError unless it is in contentTypes. */
export async function detectContentType(filePath, contentTypes) {
    const fileType = await fileTypeFromFile(filePath);
    if (!contentTypes.includes(fileType?.mime)) {
        const message = `The file's content is not ${contentTypes.join(' or ')}`;
        throw new RequestError(415, 'file_type_not_allowed', message);
    }
    return fileType.mime;
}

async function* limitSize(chunks) {
    let sizeBytes = 0;
    for await (const chunk of chunks) {
        sizeBytes += chunk.length;
        if (sizeBytes > MAX_FILE_BYTES) {
            throw new FileTooLargeError();
        }
        yield chunk;
    }
}

async function openOutputStream(context, filePath) {
    try {
        await mkdir(context.config.filesDirectory, { recursive: true, mode: 0o700 });
        const fileHandle = await open(filePath, 'wx', 0o600);
        return fileHandle.createWriteStream({ flush: true });
    } catch (error) {
        const message = `FILES_DIRECTORY is not writable (${error.code})`;
        context.logger.error({ err: error }, message);
        throw new RequestError(503, 'file_storage_unavailable', message);
    }
}

/**
 * Writes stream under config.filesDirectory with a generated name, then returns the result of
 * saveRecord({storagePath, contentType, sizeBytes}). Run the whole database transaction inside
 * saveRecord: the file is removed when it rolls back. If saveRecord returns without using the
 * file, as on a repeated request, it must call removeFile itself.
 *
 * contentTypes is a subset of SUPPORTED_CONTENT_TYPES and is checked against the content. For an
 * upload, register @fastify/multipart with `limits: {fileSize: MAX_FILE_BYTES + 1}`, so that an
 * oversized file is refused at its first excess byte.
 *
 * Throws a RequestError: file_too_large, file_type_not_allowed or file_storage_unavailable.
 */
export async function storeFile(context, { stream, contentTypes }, saveRecord) {
    const storagePath = randomUUID();
    const filePath = resolveStoragePath(context, storagePath);
    // An error before the pipeline starts would be uncaught. The pipeline still rejects with it.
    stream.on('error', () => {});
    const outputStream = await openOutputStream(context, filePath);
    try {
        await pipeline(stream, limitSize, outputStream);
        if (stream.truncated) {
            throw new FileTooLargeError();
        }
        const contentType = await detectContentType(filePath, contentTypes);
        return await saveRecord({ storagePath, contentType, sizeBytes: outputStream.bytesWritten });
    } catch (error) {
        // An unused file is harmless, whereas a committed record without its file is a loss.
        if (!(error instanceof UncertainCommitError)) {
            await removeFile(context, storagePath);
        }
        throw error;
    }
}

/** Removes a stored file, if it exists. Call it after the commit that removed its record. */
export function removeFile(context, storagePath) {
    return rm(resolveStoragePath(context, storagePath), { force: true });
}
