import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { SUPPORTED_CONTENT_TYPES, storeFile } from '../../server/src/files/storage.js';
import { insertRow } from './records.js';

/** Stores the bytes in content and inserts their documents row, for demo data and test fixtures. */
export function insertDocument(context, content, columns) {
    const source = { stream: Readable.from(content), contentTypes: SUPPORTED_CONTENT_TYPES };
    const defaults = { checksum: hash('sha256', content), publishedAt: context.clock.now() };
    return storeFile(context, source, file =>
        insertRow(context.db, 'documents', { ...defaults, ...file, ...columns }),
    );
}
