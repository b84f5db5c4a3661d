import { addDays, addMonths, getMonthRange } from '@noonbell/domain/dates.js';
import { DEFAULT_PAYSLIP_TITLE } from '@noonbell/domain/documents.js';
import { formatDate } from '@noonbell/domain/format.js';
import { insertDocument } from '../../server/documentRecords.js';
import { renderPayslip, renderTextDocument } from '../pdfTemplates.js';

const PAYSLIP_MONTH_COUNT = 6;

const COMPANY_DOCUMENTS = [
    {
        category: 'policy',
        title: 'Staff handbook',
        ageDays: 120,
        pages: [
            {
                Welcome:
                    'Guests remember how we made them feel. This handbook covers the few rules that let us look after them, and each other.',
                'Working time':
                    'Clock in when you are ready at your post, and clock out after the handover. Record every break. If you forget, request a correction on the same day.',
                'Uniform and badge':
                    'Wear your uniform and name badge in all guest areas. The laundry returns uniforms within two days.',
                Meals: 'The staff room serves lunch from 12:00 and dinner from 19:00. A cold meal is left for the night shift.',
            },
            {
                'Time off':
                    'Request vacation at least three weeks ahead. If you are ill, call your manager before your shift starts.',
                'Guest privacy':
                    'Never say a room number aloud or confirm that someone is staying with us. Lock your screen when you leave the desk.',
                'Lost property':
                    'Hand found items to the front desk with the date and the place. We keep them for six months.',
            },
        ],
    },
    {
        category: 'policy',
        title: 'Fire and evacuation procedure',
        ageDays: 21,
        pages: [
            {
                'If you find a fire':
                    'Press the nearest alarm, call 112 and tell the front desk. Close doors behind you and do not use the lifts.',
                'Front desk':
                    'Print the in-house list, take the emergency box and open the main doors. Guests who need help are marked on the list.',
                'Assembly point':
                    'Meet on the promenade, opposite the main entrance. Nobody goes back in until the fire service allows it.',
            },
        ],
    },
    {
        category: 'other',
        title: 'Staff rates and benefits',
        ageDays: 60,
        pages: [
            {
                Rooms: 'You and your close family pay half the flexible rate, for up to ten nights a year.',
                'Restaurant and spa': 'Show your badge for 30% off from Sunday to Thursday.',
                'Language classes':
                    'The hotel pays for one course a year. Ask your manager before you enrol.',
            },
        ],
    },
];

function describeContract(person) {
    const startDate = formatDate(person.startDate, 'full', 'en');
    return {
        Position: `${person.fullName} is employed as ${person.jobTitle} in ${person.department} from ${startDate}, for an indefinite term.`,
        Hours: `${person.hoursPerWeek} hours a week, in shifts that are published at least two weeks ahead.`,
        Pay: 'Salary is paid by bank transfer on the last day of each month.',
        Notice: 'Either party may end this contract with 15 days’ written notice.',
    };
}

async function insertPersonalDocuments(context, person, today) {
    const owner = { companyId: person.companyId, employeeId: person.id };
    const title = 'Employment contract';
    await insertDocument(context, await renderTextDocument(title, [describeContract(person)]), {
        ...owner,
        category: 'contract',
        title,
        publishedAt: person.startDate,
    });
    for (let monthsAgo = 1; monthsAgo <= PAYSLIP_MONTH_COUNT; monthsAgo += 1) {
        const period = addMonths(today.slice(0, 7), -monthsAgo);
        await insertDocument(context, await renderPayslip(person, period), {
            ...owner,
            category: 'payslip',
            title: DEFAULT_PAYSLIP_TITLE,
            period,
            publishedAt: getMonthRange(period).endDate,
        });
    }
}

export default async function seedDocuments(context, { company, people, today }) {
    for (const { pages, ageDays, ...columns } of COMPANY_DOCUMENTS) {
        await insertDocument(context, await renderTextDocument(columns.title, pages), {
            ...columns,
            companyId: company.id,
            publishedAt: addDays(today, -ageDays),
        });
    }
    // Only the owner can open these, so people without a login need none.
    for (const person of Object.values(people).filter(({ hasLogin }) => hasLogin)) {
        await insertPersonalDocuments(context, person, today);
    }
}
