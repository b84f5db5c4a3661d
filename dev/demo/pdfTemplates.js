import { buffer } from 'node:stream/consumers';
import { getMonthRange } from '@noonbell/domain/dates.js';
import { formatDate } from '@noonbell/domain/format.js';
import PdfDocument from 'pdfkit';
import { COMPANY_NAME } from './roster.js';

const COLORS = {
    brand: '#0F4C5C',
    tint: '#E8F1F3',
    text: '#1F2933',
    muted: '#616E7C',
    rule: '#D9E2E6',
};
const MARGIN = 48;
const CONTENT_WIDTH = 499;
const ROW_HEIGHT = 30;
const HOURLY_RATE_CENTS = { employee: 1180, manager: 1890 };

const currencyFormat = new Intl.NumberFormat('en-IE', { style: 'currency', currency: 'EUR' });
const formatCents = cents => currencyFormat.format(cents / 100);
const sumLines = lines => lines.reduce((total, [, cents]) => total + cents, 0);

function setTextStyle(pdf, { size, isBold = false, color = COLORS.text }) {
    return pdf
        .font(isBold ? 'Helvetica-Bold' : 'Helvetica')
        .fontSize(size)
        .fillColor(color);
}

/** Returns the bytes of an A4 document. Each page has the letterhead; drawBody(pdf) adds the rest. */
function renderPdf(title, drawBody) {
    const margins = { top: 140, left: MARGIN, right: MARGIN, bottom: MARGIN };
    const pdf = new PdfDocument({
        size: 'A4',
        margins,
        autoFirstPage: false,
        info: { Title: title },
    });
    pdf.on('pageAdded', () => {
        pdf.rect(0, 0, pdf.page.width, 108).fill(COLORS.brand);
        setTextStyle(pdf, { size: 26, isBold: true, color: 'white' }).text(
            COMPANY_NAME,
            MARGIN,
            30,
        );
        setTextStyle(pdf, { size: 15, color: 'white' }).text(title, MARGIN, 66);
        pdf.y = margins.top;
    });
    drawBody(pdf);
    pdf.end();
    return buffer(pdf);
}

function drawRow(pdf, [label, value], { isBold = false, background } = {}) {
    const top = pdf.y;
    if (background) {
        pdf.rect(MARGIN, top, CONTENT_WIDTH, ROW_HEIGHT).fill(background);
    }
    pdf.rect(MARGIN, top + ROW_HEIGHT, CONTENT_WIDTH, 0.5).fill(COLORS.rule);
    setTextStyle(pdf, { size: 13, isBold })
        .text(label, MARGIN + 10, top + 10)
        .text(value, MARGIN, top + 10, { width: CONTENT_WIDTH - 10, align: 'right' });
    pdf.y = top + ROW_HEIGHT;
}

function drawAmountTable(pdf, { heading, lines, totalLabel }) {
    drawRow(pdf, [heading, 'Amount'], { isBold: true, background: COLORS.tint });
    lines.forEach(([label, cents]) => drawRow(pdf, [label, formatCents(cents)]));
    drawRow(pdf, [totalLabel, formatCents(sumLines(lines))], { isBold: true });
    pdf.y += 24;
}

function drawFacts(pdf, facts) {
    const top = pdf.y;
    facts.forEach(([label, value], index) => {
        const x = MARGIN + (index % 2) * (CONTENT_WIDTH / 2);
        const y = top + Math.floor(index / 2) * 46;
        setTextStyle(pdf, { size: 11, color: COLORS.muted }).text(label, x, y);
        setTextStyle(pdf, { size: 14, isBold: true }).text(value, x, y + 15);
    });
    pdf.y += 24;
}

function drawNetPay(pdf, cents) {
    const top = pdf.y;
    pdf.roundedRect(MARGIN, top, CONTENT_WIDTH, 64, 8).fill(COLORS.brand);
    setTextStyle(pdf, { size: 22, isBold: true, color: 'white' })
        .text('Net pay', MARGIN + 18, top + 23)
        .text(formatCents(cents), MARGIN, top + 23, { width: CONTENT_WIDTH - 18, align: 'right' });
    setTextStyle(pdf, { size: 11, color: COLORS.muted }).text(
        'Paid by bank transfer. Sample document with invented figures.',
        MARGIN,
        top + 84,
    );
}

export function renderPayslip(person, period) {
    const baseCents = Math.round((HOURLY_RATE_CENTS[person.role] * person.hoursPerWeek * 52) / 12);
    const earnings = [
        ['Base salary', baseCents],
        ['Transport allowance', 6200],
        ['Service charge share', 8150 + Number(period.slice(5)) * 735],
    ];
    const deductions = [
        ['Social security (6.5%)', Math.round(sumLines(earnings) * 0.065)],
        ['Income tax (14%)', Math.round(sumLines(earnings) * 0.14)],
    ];
    const { endDate } = getMonthRange(period);
    return renderPdf(`Payslip, ${formatDate(endDate, 'monthYear', 'en')}`, pdf => {
        drawFacts(pdf.addPage(), [
            ['Employee', person.fullName],
            ['Pay date', formatDate(endDate, 'full', 'en')],
            ['Job title', person.jobTitle],
            ['Department', person.department],
            ['Contract', `${person.hoursPerWeek} hours a week`],
            ['Employed since', formatDate(person.startDate, 'full', 'en')],
        ]);
        drawAmountTable(pdf, { heading: 'Earnings', lines: earnings, totalLabel: 'Gross pay' });
        drawAmountTable(pdf, {
            heading: 'Deductions',
            lines: deductions,
            totalLabel: 'Total deductions',
        });
        drawNetPay(pdf, sumLines(earnings) - sumLines(deductions));
    });
}

/** Each of pages maps headings to their paragraphs. */
export function renderTextDocument(title, pages) {
    return renderPdf(title, pdf => {
        for (const sections of pages) {
            pdf.addPage();
            for (const [heading, paragraph] of Object.entries(sections)) {
                setTextStyle(pdf, { size: 19, isBold: true, color: COLORS.brand })
                    .text(heading)
                    .moveDown(0.4);
                setTextStyle(pdf, { size: 15 }).text(paragraph, { lineGap: 6 }).moveDown(1.5);
            }
        }
    });
}
