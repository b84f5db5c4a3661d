import { DEFAULT_PAYSLIP_TITLE } from '@noonbell/domain/documents.js';
import { insertDocument } from '../../dev/server/documentRecords.js';
import { SAMPLE_PDF, createPdf } from './sampleFiles.js';

export async function createPayslip(context, employee, period) {
    return insertDocument(context, await createPdf(`${employee.id} ${period}`), {
        companyId: employee.companyId,
        employeeId: employee.id,
        category: 'payslip',
        title: DEFAULT_PAYSLIP_TITLE,
        period,
    });
}

/** Creates a company-wide policy. overrides has columns and optionally the file's `content`. */
export function createPolicy(context, company, { content = SAMPLE_PDF, ...overrides } = {}) {
    return insertDocument(context, content, {
        companyId: company.id,
        category: 'policy',
        title: 'Staff handbook',
        ...overrides,
    });
}
