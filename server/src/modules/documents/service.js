import { buildKeysetPage } from '../../database/paging.js';
import { NotFoundError } from '../../errors.js';
import * as queries from './queries.js';

export async function listDocuments(context, actor, { cursor, limit }) {
    const rows = await queries.listVisibleDocuments(context.db, actor, {
        cursor,
        limit: limit + 1,
    });
    return buildKeysetPage(rows, limit, ['publishedAt', 'id']);
}

/** Returns the {storagePath, contentType, fileName} of a document that the actor may read. */
export async function getDocumentFile(context, actor, documentId) {
    const document = await queries.findVisibleDocument(context.db, actor, documentId);
    if (!document) {
        throw new NotFoundError('Document');
    }
    const { title, period, ...file } = document;
    return { ...file, fileName: period ? `${title} ${period}` : title };
}
