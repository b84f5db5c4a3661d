import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

/** Returns a PDF with one page for each of pageTexts. */
export function createPdf(...pageTexts) {
    const pdf = new PdfDocument({ autoFirstPage: false });
    pageTexts.forEach(text => pdf.addPage().fontSize(40).text(text));
    pdf.end();
    return buffer(pdf);
}

export const SAMPLE_PDF = await createPdf('Sample document');

/** A 1x1 image. */
export const SAMPLE_PNG = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVQI12OoAwAAgAB/zkuMpAAAAABJRU5ErkJggg==',
    'base64',
);

/** A 1x1 image. */
export const SAMPLE_JPEG = Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
    'base64',
);

/** Only the file type box, which is enough to identify the format. */
export const SAMPLE_HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

/** Content of no supported type. */
export const SAMPLE_HTML = Buffer.from('<!doctype html><title>Not a document</title>');
