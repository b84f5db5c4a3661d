import { act, screen } from '@testing-library/react-native';
import {
    advanceTime,
    flushRendering,
    pressControl,
    renderApp,
} from '../../support/app/renderApp.js';
import { createFakeServices } from '../../support/fakeServices.js';

const queryPdfView = () => screen.UNSAFE_queryByType('PdfView');
const openPayslip = () => pressControl(/March 2026/);
const listTexts = pattern => screen.getAllByText(pattern).map(element => element.props.children);

async function openDocuments(documents = [{}]) {
    const services = createFakeServices();
    const [firstDocument] = documents.map(services.api.addDocument);
    await renderApp({ services });
    await pressControl('Me', 'tab');
    await pressControl(/Documents/);
    return { ...services, fileRoute: `GET /documents/${firstDocument?.id}/file` };
}

test('both lists have a first-use message', async () => {
    await openDocuments([]);
    expect(screen.getByText('No payslips yet')).toBeOnTheScreen();
    await pressControl('Company', 'radio');
    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});

test('payslips are listed by month under their year, latest first', async () => {
    await openDocuments([{ period: '2025-12' }, { period: '2026-02' }, { period: '2026-01' }]);
    expect(listTexts(/202[56]$/)).toEqual([
        '2026',
        'February 2026',
        'January 2026',
        '2025',
        'December 2025',
    ]);
});

test('company documents are listed under their category', async () => {
    await openDocuments([
        { category: 'policy', title: 'Handbook', period: null, employeeId: null },
        { category: 'contract', title: 'Terms', period: null },
    ]);
    await pressControl('Company', 'radio');
    expect(listTexts(/^(Contracts|Policies|Other|Handbook|Terms)$/)).toEqual([
        'Contracts',
        'Terms',
        'Policies',
        'Handbook',
    ]);
});

test('a download shows its progress', async () => {
    const { files } = await openDocuments();
    files.download = ({ onProgress }) => new Promise(() => onProgress(0.4));
    await openPayslip();
    expect(screen.getByText('Downloading 40%')).toBeOnTheScreen();
});

test('a downloaded file is marked in the list', async () => {
    await openDocuments();
    await openPayslip();
    await pressControl('Back');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a downloaded file opens offline', async () => {
    const { api } = await openDocuments();
    await openPayslip();
    await pressControl('Back');
    api.isOffline = true;
    await openPayslip();
    expect(queryPdfView()).not.toBeNull();
});

test('reopening a file joins its running download', async () => {
    const { api, fileRoute } = await openDocuments();
    api.injectFault(fileRoute, { delayMs: 5000 });
    await openPayslip();
    await pressControl('Back');
    await openPayslip();
    await advanceTime(5000);
    expect(queryPdfView()).not.toBeNull();
    expect(api.listRequests(fileRoute)).toHaveLength(1);
});

test('a failed download says so, and Retry opens the file', async () => {
    const { api, fileRoute } = await openDocuments();
    api.injectFault(fileRoute, { isReplyLost: true });
    await openPayslip();
    expect(screen.getByText('Could not download, try again')).toBeOnTheScreen();
    await pressControl('Retry');
    expect(queryPdfView()).not.toBeNull();
});

test('a file that cannot be displayed is not kept', async () => {
    const { files } = await openDocuments();
    await openPayslip();
    act(() => queryPdfView().props.onError(new Error('Invalid PDF')));
    await flushRendering();
    expect(screen.getByText('Could not open this file')).toBeOnTheScreen();
    expect(await files.list()).toEqual([]);
});

test('an image opens in the image viewer', async () => {
    await openDocuments([{ category: 'other', title: 'Floor plan', contentType: 'image/png' }]);
    await pressControl('Company', 'radio');
    await pressControl(/Floor plan/);
    expect(screen.getByLabelText('Floor plan').props.source.uri).toMatch(/\.png$/);
});
