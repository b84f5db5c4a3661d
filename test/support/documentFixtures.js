import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { DEFAULT_PAYSLIP_TITLE } from '@noonbell/domain/documents.js';
import { insertRow } from '../../dev/server/records.js';
import { SUPPORTED_CONTENT_TYPES, storeFile } from '../../server/src/files/storage.js';
import { SAMPLE_PDF } from './sampleFiles.js';

function createDocument(context, { content = SAMPLE_PDF, ...columns }) {
    const source = { stream: Readable.from(content), contentTypes: SUPPORTED_CONTENT_TYPES };
    const defaults = { checksum: randomUUID(), publishedAt: context.clock.now() };
    return storeFile(context, source, file =>
        insertRow(context.db, 'documents', { ...defaults, ...file, ...columns }),
    );
}

export function createPayslip(context, employee, period) {
    const owner = { companyId: employee.companyId, employeeId: employee.id };
    return createDocument(context, { ...owner, category: 'payslip', title: DEFAULT_PAYSLIP_TITLE, period });
}

/** Creates a company-wide policy. overrides has columns and optionally the file's `content`. */
export function createPolicy(context, company, overrides) {
    return createDocument(context, { companyId: company.id, category: 'policy', title: 'Staff handbook', ...overrides });
}
