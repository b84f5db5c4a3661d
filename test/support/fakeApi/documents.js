import { randomUUID } from 'node:crypto';
import { DEFAULT_PAYSLIP_TITLE } from '@noonbell/domain/documents.js';
import { createRefusal } from './refusal.js';

/** Adds api.documents, and api.addDocument(overrides), which defaults to a payslip of the employee. */
export function addDocumentRoutes(api) {
    api.documents = [];
    api.addDocument = overrides => {
        api.documents.push({
            id: randomUUID(),
            employeeId: api.users.employee.id,
            category: 'payslip',
            title: DEFAULT_PAYSLIP_TITLE,
            period: '2026-03',
            contentType: 'application/pdf',
            sizeBytes: 48 * 1024,
            publishedAt: '2026-03-31T09:00:00.000Z',
            ...overrides,
        });
        return api.documents.at(-1);
    };

    const listVisibleDocuments = user =>
        api.documents.filter(({ employeeId }) => employeeId === null || employeeId === user.id);

    api.addRoute('GET /documents', ({ user, query }) => {
        const documents = listVisibleDocuments(user);
        const startIndex = Number(query.cursor);
        const endIndex = startIndex + query.limit;
        const nextCursor = endIndex < documents.length ? String(endIndex) : null;
        return { items: documents.slice(startIndex, endIndex), nextCursor };
    });
    api.addRoute('GET /documents/:id/file', ({ user, params }) => {
        if (!listVisibleDocuments(user).some(document => document.id === params.id)) {
            throw createRefusal(404, 'not_found');
        }
        return {};
    });
}
