import { createReadStream } from 'node:fs';
import { UncertainCommitError, runInTransaction } from '../../database/transaction.js';
import { NotFoundError, RequestError } from '../../errors.js';
import { removeFile, storeFile } from '../../files/storage.js';
import { emitDataChanged } from '../../realtime/emit.js';
import { getCompanyRoom, getEmployeeRoom } from '../../realtime/rooms.js';
import { mapInBatches } from './batches.js';
import { getAllowedContentTypes, isRefused } from './planning.js';
import * as queries from './queries.js';

function emitDocumentsChanged(context, company, documents) {
    const rooms = documents.map(({ employeeId }) =>
        employeeId ? getEmployeeRoom(employeeId) : getCompanyRoom(company.id),
    );
    emitDataChanged(context, rooms, ['Documents']);
}

function removeFiles(context, documents) {
    return mapInBatches(documents, ({ storagePath }) => removeFile(context, storagePath));
}

/** Returns the replaced documents. */
function saveDocuments(rootContext, company, { details, files, replacedIds }) {
    return runInTransaction(rootContext, async context => {
        const replacedDocuments = await queries.deleteDocuments(
            context.db,
            company.id,
            replacedIds,
        );
        const insertedCount = await queries.insertDocuments(context.db, {
            companyId: company.id,
            details,
            publishedAt: context.clock.now(),
            files,
        });
        if (insertedCount < files.length) {
            const message =
                'Another command published some of these files meanwhile. Run this one again.';
            throw new RequestError(409, 'publication_conflict', message);
        }
        emitDocumentsChanged(context, company, files);
        return replacedDocuments;
    });
}

export function assertPublishable(plan) {
    const refusedCount = plan.filter(isRefused).length;
    if (refusedCount > 0) {
        const message = `${refusedCount} of ${plan.length} refused, so nothing was published.`;
        throw new RequestError(400, 'validation_failed', message);
    }
}

/** Publishes all of plan (see planning.js) with the same details, or none of it. */
export async function publishPlan(context, company, { plan, details }) {
    assertPublishable(plan);
    const entries = plan.filter(entry => entry.action !== 'skip');
    const replacedIds = entries.map(entry => entry.replacedId).filter(Boolean);
    const contentTypes = getAllowedContentTypes(details.category);
    const files = [];
    let replacedDocuments;
    try {
        await mapInBatches(entries, ({ filePath, recipient, checksum }) =>
            storeFile(context, { stream: createReadStream(filePath), contentTypes }, file =>
                files.push({ ...file, checksum, employeeId: recipient?.id ?? null }),
            ),
        );
        replacedDocuments = await saveDocuments(context, company, { details, files, replacedIds });
    } catch (error) {
        if (!(error instanceof UncertainCommitError)) {
            await removeFiles(context, files);
        }
        throw error;
    }
    await removeFiles(context, replacedDocuments);
}

/** Deletes all of documentIds with their files, or none if one is unknown. Returns their count. */
export async function withdrawDocuments(rootContext, company, documentIds) {
    const documents = await runInTransaction(rootContext, async context => {
        const deletedDocuments = await queries.deleteDocuments(context.db, company.id, documentIds);
        const deletedIds = new Set(deletedDocuments.map(document => document.id));
        const unknownId = documentIds.find(id => !deletedIds.has(id));
        if (unknownId) {
            throw new NotFoundError(`Document ${unknownId}`);
        }
        emitDocumentsChanged(context, company, deletedDocuments);
        return deletedDocuments;
    });
    await removeFiles(rootContext, documents);
    return documents.length;
}
