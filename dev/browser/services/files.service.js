import axios from 'axios';
import { createNetworkError, parseApiReply } from '../../../src/services/api.service.js';

const CACHE_NAME = 'noonbell-files';

const getCacheKey = fileName => `/files/${fileName}`;

function sendWithToken(token, request) {
    const headers = { Authorization: `Bearer ${token}` };
    return axios({ ...request, headers, validateStatus: () => true }).catch(error => {
        throw createNetworkError(error.message);
    });
}

/** Keeps downloads in the browser's Cache Storage. */
export function createFilesService() {
    async function getUri(fileName) {
        const response = await caches.match(getCacheKey(fileName), { cacheName: CACHE_NAME });
        return response ? URL.createObjectURL(await response.blob()) : null;
    }

    async function download({ url, token, fileName, onProgress }) {
        // Opened first: after clear(), this handle refers to a deleted cache and stores nothing.
        const cache = await caches.open(CACHE_NAME);
        const { status, headers, data } = await sendWithToken(token, {
            url,
            responseType: 'blob',
            onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
        });
        if (status !== 200 || !headers['content-disposition']) {
            parseApiReply({ status, text: await data.text() });
            throw createNetworkError(`Reply with status ${status} is not a file`);
        }
        await cache.put(getCacheKey(fileName), new Response(data));
        return getUri(fileName);
    }

    async function upload({ url, token, fields, file }) {
        const form = new FormData();
        Object.entries(fields).forEach(([name, value]) => form.append(name, value));
        form.append('file', await (await fetch(file.uri)).blob(), file.name);
        const request = { method: 'POST', url, data: form, responseType: 'text' };
        const { status, data } = await sendWithToken(token, request);
        return parseApiReply({ status, text: data });
    }

    async function list() {
        const requests = await (await caches.open(CACHE_NAME)).keys();
        return requests.map(request => request.url.split('/').at(-1));
    }

    return {
        download,
        upload,
        getUri,
        list,
        remove: async fileName => (await caches.open(CACHE_NAME)).delete(getCacheKey(fileName)),
        clear: () => caches.delete(CACHE_NAME),
    };
}
