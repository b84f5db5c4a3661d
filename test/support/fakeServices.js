import {
    createFakeFiles,
    createFakeLifecycle,
    createFakeLocation,
    createFakeSsoBrowser,
    createFakeStorage,
} from './deviceFakes.js';
import { createFakeApi } from './fakeApi/createFakeApi.js';
import { createFakeRealtime } from './fakeRealtime.js';
import { createScriptedPush } from './scriptedPush.js';

/** Pass the `api` and `storage` of earlier services to model a restart of the app. */
export function createFakeServices({ api = createFakeApi(), ...overrides } = {}) {
    return {
        settings: {
            apiUrl: 'https://api.example.com',
            appVersion: '1.0.0',
            deviceLocale: 'en-GB',
            platform: 'ios',
        },
        clock: { now: () => Date.now() },
        api,
        storage: createFakeStorage(),
        lifecycle: createFakeLifecycle(),
        realtime: createFakeRealtime(),
        push: createScriptedPush(),
        location: createFakeLocation(),
        files: createFakeFiles(api),
        filePicker: { pickAttachment: async () => null },
        ssoBrowser: createFakeSsoBrowser(),
        // Host components: a test finds them by type and calls their props.
        PdfView: 'PdfView',
        DateTimePicker: 'DateTimePicker',
        ...overrides,
    };
}
