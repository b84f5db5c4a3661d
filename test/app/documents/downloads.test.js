import { MAX_PAGE_SIZE } from '@noonbell/domain/limits.js';
import { syncRequested } from '../../../src/store/actions.js';
import { getDocumentFileName, loadFile } from '../../../src/store/documents/downloads.thunks.js';
import { signOut } from '../../../src/store/session/session.thunks.js';
import { flushPendingWork, startStore } from '../../support/app/startStore.js';
import { createRefusal } from '../../support/fakeApi/refusal.js';
import { createFakeServices } from '../../support/fakeServices.js';

let services;
let store;
let payslip;
let file;

async function runSync() {
    store.dispatch(syncRequested());
    await flushPendingWork();
}

async function storePayslip() {
    await store.dispatch(loadFile(file));
    await runSync();
}

const isPayslipInStorage = () => [...services.storage.items.values()].join().includes(payslip.id);

async function expectPayslipRemoved() {
    expect(await services.files.list()).toEqual([]);
    expect(isPayslipInStorage()).toBe(false);
}

beforeEach(async () => {
    services = createFakeServices();
    store = await startStore(services, services.api.users.employee);
    payslip = services.api.addDocument();
    file = { path: `/documents/${payslip.id}/file`, fileName: getDocumentFileName(payslip) };
});

test('a sync keeps a published document and its list entry', async () => {
    await storePayslip();
    expect(await services.files.list()).toEqual([file.fileName]);
    expect(isPayslipInStorage()).toBe(true);
});

test('a withdrawn document leaves the phone at the next sync, with no screen open', async () => {
    await storePayslip();
    services.api.documents = [];
    await runSync();
    await expectPayslipRemoved();
});

test('a withdrawn document leaves a connected phone at once', async () => {
    await storePayslip();
    services.api.documents = [];
    services.realtime.emit('data:changed', { tags: ['Documents'] });
    await flushPendingWork();
    await expectPayslipRemoved();
});

test('a failed sync removes nothing', async () => {
    await storePayslip();
    services.api.isOffline = true;
    await runSync();
    expect(await services.files.list()).toEqual([file.fileName]);
});

test('a document beyond the first page is not taken as withdrawn', async () => {
    Array.from({ length: MAX_PAGE_SIZE }, () => services.api.addDocument());
    services.api.documents.reverse();
    await storePayslip();
    expect(await services.files.list()).toEqual([file.fileName]);
});

test('a sync keeps downloads that are not documents', async () => {
    await store.dispatch(loadFile({ ...file, fileName: 'attachment.pdf' }));
    await storePayslip();
    expect(await services.files.list()).toContain('attachment.pdf');
});

test('an expired session removes the files and the list', async () => {
    await storePayslip();
    services.api.usersByToken.clear();
    await runSync();
    await expectPayslipRemoved();
});

test('deactivation removes the files and the list', async () => {
    await storePayslip();
    services.api.addRoute('GET /me', () =>
        Promise.reject(createRefusal(403, 'employee_deactivated')),
    );
    await runSync();
    await expectPayslipRemoved();
});

test('a download that finishes after sign-out is dropped', async () => {
    services.api.injectFault(`GET ${file.path}`, {
        delayMs: 5000,
        rawReply: { status: 200, text: '{}' },
    });
    const outcome = store.dispatch(loadFile(file)).catch(error => error.code);
    await flushPendingWork();

    store.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(5000);

    expect(await outcome).toBe('session_changed');
    await expectPayslipRemoved();
});
