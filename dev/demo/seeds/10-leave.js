import { addDays, getWeekStart, toInstant } from '@noonbell/domain/dates.js';
import { getYear, listCountedDates, sumLeaveDays } from '@noonbell/domain/leave.js';
import PdfDocument from 'pdfkit';
import { storeFile } from '../../../server/src/files/storage.js';
import { saveAllowances, saveHolidays } from '../../../server/src/modules/leave/setupService.js';
import { insertRow } from '../../server/records.js';
import { listSpanishHolidays } from '../holidays.js';

const LEAVE_TYPES = [
    { name: 'Vacation', kind: 'vacation', countsAgainstAllowance: true },
    { name: 'Personal', kind: 'personal', countsAgainstAllowance: true },
    { name: 'Sick', kind: 'sick', countsAgainstAllowance: false, requiresAttachment: true },
];
const TOTAL_DAYS_BY_KIND = { vacation: 25, personal: 4 };

// [person, kind, status, weeks from this week, first ISO weekday, calendar days, other columns]
const REQUESTS = [
    ['amara', 'vacation', 'approved', -14, 1, 5],
    ['amara', 'sick', 'approved', -8, 2, 2],
    [
        'amara',
        'personal',
        'rejected',
        -6,
        4,
        2,
        { decisionReason: 'The congress fills the hotel that week.' },
    ],
    ['amara', 'vacation', 'pending', 2, 1, 5, { note: "My sister's wedding in Lyon." }],
    ['amara', 'vacation', 'approved', 14, 3, 3],
    ['jonas', 'vacation', 'approved', -9, 1, 5],
    ['jonas', 'vacation', 'approved', 2, 3, 2],
    ['nora', 'vacation', 'approved', -11, 1, 5],
    ['nora', 'vacation', 'pending', 8, 3, 3, { note: 'A long weekend in the Pyrenees.' }],
    ['nora', 'vacation', 'approved', 16, 1, 5],
    ['elena', 'vacation', 'cancelled', -12, 1, 5],
    ['mei', 'vacation', 'approved', 3, 1, 5],
    ['rafa', 'personal', 'pending', 1, 4, 2, { startHalf: true, note: 'Moving house.' }],
    ['omar', 'vacation', 'approved', -2, 3, 5],
    ['lena', 'vacation', 'approved', 3, 4, 4],
    ['tomas', 'vacation', 'approved', 5, 3, 12],
    ['pau', 'vacation', 'approved', 1, 1, 3],
    ['ioana', 'vacation', 'pending', 4, 1, 5],
];

function listRequests(today) {
    const requests = REQUESTS.map(([key, kind, status, weekOffset, weekday, length, columns]) => {
        const startDate = addDays(getWeekStart(today), weekOffset * 7 + weekday - 1);
        return {
            key,
            kind,
            status,
            startDate,
            endDate: addDays(startDate, length - 1),
            ...columns,
        };
    });
    const currentPeriod = { startDate: addDays(today, -3), endDate: addDays(today, 2) };
    return [...requests, { key: 'ines', kind: 'vacation', status: 'approved', ...currentPeriod }];
}

function buildHistory(request, person, { company, today }) {
    const latestDate = request.startDate < today ? request.startDate : today;
    const noticeDays = request.kind === 'sick' ? 0 : 2;
    const requestDate = addDays(latestDate, -noticeDays);
    const createdAt = toInstant(requestDate, '09:20', company.timezone);
    const closedAt = toInstant(requestDate, '16:05', company.timezone);
    const decision = { decidedBy: person.managerId, decidedAt: closedAt };
    const columnsByStatus = {
        approved: decision,
        rejected: decision,
        cancelled: { cancelledAt: closedAt },
    };
    return { createdAt, ...columnsByStatus[request.status] };
}

function storeSickNote(context, person, { startDate, endDate }) {
    const pdf = new PdfDocument({ size: 'A5' });
    pdf.fontSize(20).text('Medical certificate (sample)').moveDown();
    pdf.fontSize(12).text(`${person.fullName} was unfit for work from ${startDate} to ${endDate}.`);
    pdf.end();
    return storeFile(context, { stream: pdf, contentTypes: ['application/pdf'] }, file => ({
        attachmentPath: file.storagePath,
        attachmentContentType: file.contentType,
        attachmentName: 'Medical certificate.pdf',
    }));
}

async function insertLeaveTypes(db, company) {
    const idsByKind = {};
    for (const leaveType of LEAVE_TYPES) {
        const { id } = await insertRow(db, 'leaveTypes', { ...leaveType, companyId: company.id });
        idsByKind[leaveType.kind] = id;
    }
    return idsByKind;
}

export default async function seedLeave(context, demo) {
    const { company, people, today } = demo;
    const years = [-1, 0, 1].map(offset => getYear(today) + offset);
    const holidays = years.flatMap(listSpanishHolidays);
    await saveHolidays(context, company.id, holidays);

    const leaveTypeIdsByKind = await insertLeaveTypes(context.db, company);
    for (const [kind, totalDays] of Object.entries(TOTAL_DAYS_BY_KIND)) {
        const leaveTypeId = leaveTypeIdsByKind[kind];
        const allowances = Object.values(people).flatMap(person =>
            years.map(year => ({ employeeId: person.id, leaveTypeId, year, totalDays })),
        );
        await saveAllowances(context, company.id, allowances);
    }

    const calendar = { workWeek: company.workWeek, holidays: holidays.map(({ date }) => date) };
    for (const request of listRequests(today)) {
        const { key, kind, ...columns } = request;
        const person = people[key];
        const countedDates = listCountedDates({ ...request, ...calendar });
        await insertRow(context.db, 'leaveRequests', {
            ...columns,
            ...buildHistory(request, person, demo),
            ...(kind === 'sick' && (await storeSickNote(context, person, request))),
            employeeId: person.id,
            leaveTypeId: leaveTypeIdsByKind[kind],
            countedDates,
            days: sumLeaveDays(request, countedDates),
        });
    }
}
