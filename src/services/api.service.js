import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** `body` is the server's {code, message, ...details}. status is 0 when the server did not answer. */
export class ApiError extends Error {
    constructor(status, body) {
        super(body.message);
        this.status = status;
        this.code = body.code;
        this.body = body;
    }
}

export function createNetworkError(message) {
    return new ApiError(0, { code: 'network_error', message });
}

/**
 * Returns the JSON body of a successful reply, or throws an ApiError. The server always answers with
 * a JSON object, so anything else, such as a Wi-Fi portal's page, is a network error.
 */
export function parseApiReply({ status, text }) {
    let body;
    try {
        body = JSON.parse(text);
    } catch {
        throw createNetworkError(`Reply with status ${status} is not JSON`);
    }
    const isSuccess = status >= 200 && status < 300;
    if (isSuccess && typeof body === 'object' && body !== null) {
        return body;
    }
    if (typeof body?.code === 'string' && typeof body.message === 'string') {
        throw new ApiError(status, body);
    }
    throw createNetworkError(`Reply with status ${status} is not from the API`);
}

export function createApiService({ apiUrl }) {
    const client = axios.create({
        baseURL: apiUrl,
        timeout: REQUEST_TIMEOUT_MS,
        responseType: 'text',
        validateStatus: () => true,
    });

    async function request({ method = 'GET', url, params, body, token }) {
        const headers = token ? { Authorization: `Bearer ${token}` } : {};
        // Android's HTTP client gives a POST without a body a form content type, which the API refuses.
        const data = body ?? (['GET', 'DELETE'].includes(method) ? undefined : {});
        const reply = await client.request({ method, url, params, data, headers }).catch(error => {
            throw createNetworkError(error.message);
        });
        return parseApiReply({ status: reply.status, text: reply.data });
    }

    return { request };
}
