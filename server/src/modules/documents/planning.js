// A plan has one entry per file: {filePath, recipient, checksum, action, problem?, replacedId?}.
// action is 'publish', 'replace', 'skip' or 'refuse'. recipient is null for the whole company.
import { hash } from 'node:crypto';
import { readFile, readdir, stat } from 'node:fs/promises';
import { basename, join, parse } from 'node:path';
import { MAX_FILE_BYTES, MAX_IMPORT_ROWS } from '@noonbell/domain/limits.js';
import { createPayslipMatcher, findConflictingPeriod } from '@noonbell/domain/payslipMatching.js';
import { RequestError } from '../../errors.js';
import {
    FileTooLargeError,
    SUPPORTED_CONTENT_TYPES,
    detectContentType,
} from '../../files/storage.js';
import { mapInBatches } from './batches.js';
import * as queries from './queries.js';

const SYSTEM_FILE_PATTERN = /^(\..*|thumbs\.db|desktop\.ini|__macosx)$/i;

export const isRefused = entry => entry.action === 'refuse';
const refuseEntry = (entry, problem) => ({ ...entry, action: 'refuse', problem });

export function getAllowedContentTypes(category) {
    return category === 'payslip' ? ['application/pdf'] : SUPPORTED_CONTENT_TYPES;
}

async function inspectFile(entry, category) {
    const stats = await stat(entry.filePath);
    if (!stats.isFile()) {
        return refuseEntry(entry, 'It is not a file');
    }
    if (stats.size > MAX_FILE_BYTES) {
        return refuseEntry(entry, new FileTooLargeError().message);
    }
    try {
        await detectContentType(entry.filePath, getAllowedContentTypes(category));
    } catch (error) {
        return refuseEntry(entry, error.message);
    }
    const checksum = hash('sha256', await readFile(entry.filePath));
    return { ...entry, checksum };
}

function chooseAction(entry, { existingDocument, identicalPayslip, shouldReplace }) {
    if (existingDocument?.checksum === entry.checksum) {
        return { ...entry, action: 'skip' };
    }
    if (identicalPayslip) {
        const { fullName, period } = identicalPayslip;
        return refuseEntry(entry, `The same file is already the ${period} payslip of ${fullName}`);
    }
    if (!existingDocument) {
        return { ...entry, action: 'publish' };
    }
    return shouldReplace
        ? { ...entry, action: 'replace', replacedId: existingDocument.id }
        : refuseEntry(
              entry,
              'A different file is already published; use --replace or another --title',
          );
}

/** Checks each file's content and compares it with what is already published. */
async function planEntries({ db }, company, { entries, details, shouldReplace }) {
    const inspectedEntries = await mapInBatches(entries, entry =>
        isRefused(entry) ? entry : inspectFile(entry, details.category),
    );
    const checksums = inspectedEntries.map(entry => entry.checksum).filter(Boolean);
    const documents = await queries.listDocumentsWithDetails(db, company.id, details);
    const payslips = await queries.listPayslipsWithChecksums(db, company.id, checksums);
    const documentsByEmployeeId = new Map(documents.map(row => [row.employeeId, row]));
    const payslipsByChecksum = new Map(payslips.map(row => [row.checksum, row]));
    return inspectedEntries.map(entry =>
        isRefused(entry)
            ? entry
            : chooseAction(entry, {
                  existingDocument: documentsByEmployeeId.get(entry.recipient?.id ?? null),
                  identicalPayslip: payslipsByChecksum.get(entry.checksum),
                  shouldReplace,
              }),
    );
}

/** Returns the plan for one file. details is {category, title, period}. */
export function planDocument(context, company, { filePath, recipient, ...options }) {
    return planEntries(context, company, { entries: [{ filePath, recipient }], ...options });
}

function assignRecipient(filePath, { listMatches, period }) {
    const { name } = parse(filePath);
    const conflictingPeriod = findConflictingPeriod(name, period);
    if (conflictingPeriod) {
        return refuseEntry({ filePath }, `Its name says ${conflictingPeriod}, not ${period}`);
    }
    const matches = listMatches(name);
    if (matches.length === 0) {
        return refuseEntry(
            { filePath },
            `It matches nobody for ${period}; name it with only the full name or the email`,
        );
    }
    if (matches.length > 1) {
        const emails = matches.map(match => match.email).join(', ');
        return refuseEntry(
            { filePath },
            `It matches more than one person; name it with one of ${emails}`,
        );
    }
    return { filePath, recipient: matches[0] };
}

/** Refuses each entry whose key, from getKey(entry), an earlier entry already has. */
function refuseDuplicates(entries, keyName, getKey) {
    const fileNamesByKey = new Map();
    return entries.map(entry => {
        if (isRefused(entry)) {
            return entry;
        }
        const key = getKey(entry);
        if (fileNamesByKey.has(key)) {
            return refuseEntry(entry, `It has the same ${keyName} as ${fileNamesByKey.get(key)}`);
        }
        fileNamesByKey.set(key, basename(entry.filePath));
        return entry;
    });
}

/** Returns the plan for a directory that has one payslip for each of some employees. */
export async function planPayslips(context, company, { directory, details, shouldReplace }) {
    const fileNames = (await readdir(directory)).filter(name => !SYSTEM_FILE_PATTERN.test(name));
    if (fileNames.length === 0 || fileNames.length > MAX_IMPORT_ROWS) {
        const message = `${directory} has ${fileNames.length} files; expected 1 to ${MAX_IMPORT_ROWS}`;
        throw new RequestError(400, 'validation_failed', message);
    }
    const { period } = details;
    const listMatches = createPayslipMatcher(
        await queries.listRecipients(context.db, company.id),
        period,
    );
    const entries = fileNames
        .sort()
        .map(name => assignRecipient(join(directory, name), { listMatches, period }));
    const plan = await planEntries(context, company, { entries, details, shouldReplace });
    const onePerPerson = refuseDuplicates(plan, 'recipient', entry => entry.recipient.id);
    return refuseDuplicates(onePerPerson, 'content', entry => entry.checksum);
}
