// In-memory device services, shared by the Jest tests and the tests against the real server.
import { createEmitter } from '../../src/utils/emitter.js';

export const LOCATION_FIX = { lat: 41.3851, lng: 2.1734, accuracyM: 12, locationStatus: 'precise' };

export function createFakeStorage(items = new Map()) {
    return {
        items,
        getItem: async key => items.get(key) ?? null,
        setItem: async (key, text) => {
            items.set(key, text);
        },
        removeItem: async key => {
            items.delete(key);
        },
    };
}

export function createFakeLifecycle() {
    const { subscribe, emit } = createEmitter();
    return {
        subscribeToConnectivity: listener => subscribe('connectivity', listener),
        subscribeToForeground: listener => subscribe('foreground', listener),
        setOnline: isOnline => emit('connectivity', isOnline),
        setForeground: isForeground => emit('foreground', isForeground),
    };
}

export function createFakeLocation() {
    return {
        getPermission: async () => 'granted',
        requestPermission: async () => 'granted',
        readPosition: async () => LOCATION_FIX,
    };
}

/** Transfers go through api.request, so they fail and wait like any other request. */
export function createFakeFiles(api) {
    let fileNames = new Set();
    const toUri = fileName => `file:///cache/${fileName}`;
    return {
        async download({ url, token, fileName }) {
            const targetFileNames = fileNames;
            await api.request({ url: new URL(url).pathname, token });
            targetFileNames.add(fileName);
            return toUri(fileName);
        },
        upload: ({ url, token, fields, file }) =>
            api.request({
                method: 'POST',
                url: new URL(url).pathname,
                token,
                body: { ...fields, file },
            }),
        getUri: async fileName => (fileNames.has(fileName) ? toUri(fileName) : null),
        list: async () => [...fileNames],
        remove: async fileName => fileNames.delete(fileName),
        clear: async () => {
            fileNames = new Set();
        },
    };
}

export function createFakeSsoBrowser() {
    const { subscribe, emit } = createEmitter();
    const openedUrls = [];
    return {
        openedUrls,
        open: async url => openedUrls.push(url),
        getInitialUrl: async () => null,
        subscribe: listener => subscribe('url', listener),
        receiveUrl: url => emit('url', url),
    };
}
