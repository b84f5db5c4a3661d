import { groupItems } from './lists.js';

export const DOCUMENT_CATEGORIES = ['payslip', 'contract', 'policy', 'other'];

/** The title of a month's regular payslip. The app shows it in the reader's language. */
export const DEFAULT_PAYSLIP_TITLE = 'Payslip';

/** Returns [{key: year, documents}] of the payslips, latest month first. */
export function groupPayslipsByYear(documents) {
    const payslips = documents
        .filter(document => document.category === 'payslip')
        .sort((first, second) => second.period.localeCompare(first.period));
    const payslipsByYear = groupItems(payslips, payslip => payslip.period.slice(0, 4));
    return [...payslipsByYear].map(([year, yearPayslips]) => ({
        key: year,
        documents: yearPayslips,
    }));
}

/** Returns [{key: category, documents}] of everything except payslips, without empty groups. */
export function groupDocumentsByCategory(documents) {
    return DOCUMENT_CATEGORIES.filter(category => category !== 'payslip')
        .map(category => ({
            key: category,
            documents: documents.filter(document => document.category === category),
        }))
        .filter(group => group.documents.length > 0);
}
