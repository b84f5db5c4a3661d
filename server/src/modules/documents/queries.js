import { sql } from 'kysely';
import { buildKeysetFilter } from '../../database/paging.js';

/** The actor's own documents and the company-wide ones. A role grants nothing more. */
function selectVisibleDocuments(db, actor) {
    return db
        .selectFrom('documents')
        .where(sql`coalesce(employee_id, company_id)`, 'in', [actor.id, actor.companyId]);
}

/** Returns documents, latest first. cursor is [publishedAt, id]. */
export function listVisibleDocuments(db, actor, { cursor, limit }) {
    return selectVisibleDocuments(db, actor)
        .select(['id', 'employeeId', 'category', 'title', 'period'])
        .select(['contentType', 'sizeBytes', 'publishedAt'])
        .where(buildKeysetFilter(['publishedAt', 'id'], cursor, 'desc'))
        .orderBy('publishedAt', 'desc')
        .orderBy('id', 'desc')
        .limit(limit)
        .execute();
}

export function findVisibleDocument(db, actor, documentId) {
    return selectVisibleDocuments(db, actor)
        .select(['title', 'period', 'storagePath', 'contentType'])
        .where('id', '=', documentId)
        .executeTakeFirst();
}

/** Includes deactivated employees, so that a leaver's file is never matched to a namesake. */
export function listRecipients(db, companyId) {
    return db
        .selectFrom('employees')
        .innerJoin('accounts', 'accounts.id', 'employees.accountId')
        .select(['employees.id', 'fullName', 'email', 'active'])
        .where('companyId', '=', companyId)
        .execute();
}

export function listCompanyDocuments(db, companyId, { category, period, employeeId }) {
    return db
        .selectFrom('documents')
        .leftJoin('employees', 'employees.id', 'documents.employeeId')
        .leftJoin('accounts', 'accounts.id', 'employees.accountId')
        .select(['documents.id', 'category', 'title', 'period', 'publishedAt', 'email'])
        .where('documents.companyId', '=', companyId)
        .where(({ and }) => and({ category, period, employeeId }))
        .orderBy('publishedAt')
        .orderBy('email')
        .execute();
}

/** Returns each recipient's document with this category, period and title. */
export function listDocumentsWithDetails(db, companyId, { category, period, title }) {
    return db
        .selectFrom('documents')
        .select(['id', 'employeeId', 'checksum'])
        .where('companyId', '=', companyId)
        .where('category', '=', category)
        .where(sql`coalesce(period, '')`, '=', period ?? '')
        .where(sql`lower(title) = lower(${title})`)
        .execute();
}

export function listPayslipsWithChecksums(db, companyId, checksums) {
    return db
        .selectFrom('documents')
        .innerJoin('employees', 'employees.id', 'documents.employeeId')
        .select(['checksum', 'period', 'fullName'])
        .where('documents.companyId', '=', companyId)
        .where(sql`category = 'payslip' and checksum = any(${checksums})`)
        .execute();
}

/** Inserts one document for each of files, skips conflicts, and returns the inserted row count. */
export async function insertDocuments(db, { companyId, details, publishedAt, files }) {
    const { numAffectedRows } = await sql`
        insert into documents (company_id, category, title, period, published_at,
            employee_id, storage_path, content_type, size_bytes, checksum)
        select ${companyId}, ${details.category}, ${details.title}, ${details.period}, ${publishedAt}, file.*
        from json_to_recordset(${JSON.stringify(files)}) as file (
            "employeeId" uuid, "storagePath" text, "contentType" text, "sizeBytes" integer, checksum text
        )
        on conflict do nothing
    `.execute(db);
    return Number(numAffectedRows);
}

export function deleteDocuments(db, companyId, documentIds) {
    return db
        .deleteFrom('documents')
        .where('companyId', '=', companyId)
        .where(sql`id = any(${documentIds}::uuid[])`)
        .returning(['id', 'employeeId', 'storagePath'])
        .execute();
}
