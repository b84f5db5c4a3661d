import BlobUtil from 'react-native-blob-util';
import { createNetworkError } from '../api.service.js';

// The library's own timeout does not cover the body of a download on Android.
export const IDLE_TIMEOUT_MS = 30_000;

/**
 * Sends one request and returns the library's response, whatever its status. With `path`, the reply's
 * body is written to that file. Rejects with a network error when the connection fails, when no
 * bytes are transferred for IDLE_TIMEOUT_MS, or when `signal` is aborted.
 */
export async function runTransfer({ method, url, token, path, formParts, signal, onProgress }) {
    const headers = {
        Authorization: `Bearer ${token}`,
        // Without compression, Content-Length is the size of the file.
        'Accept-Encoding': 'identity',
    };
    // The API never redirects, and following a redirect could send the token to another host.
    const client = BlobUtil.config({ followRedirect: false, ...(path && { path }) });
    const task = client.fetch(method, url, headers, formParts);
    const cancelTask = () => task.cancel();
    let idleTimer;

    function restartIdleTimer() {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(cancelTask, IDLE_TIMEOUT_MS);
    }

    task.uploadProgress(restartIdleTimer);
    task.progress((receivedBytes, totalBytes) => {
        restartIdleTimer();
        // totalBytes is -1 for a reply without Content-Length.
        onProgress?.(totalBytes > 0 ? receivedBytes / totalBytes : 0);
    });
    signal.addEventListener('abort', cancelTask);
    restartIdleTimer();
    try {
        return await task;
    } catch (error) {
        throw createNetworkError(error.message);
    } finally {
        clearTimeout(idleTimer);
        signal.removeEventListener('abort', cancelTask);
    }
}
