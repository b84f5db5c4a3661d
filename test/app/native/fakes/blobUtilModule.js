// Registers a native module for react-native-blob-util, so it must be imported before the library.
// The library's own JavaScript runs on top of it.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { fakeDisk } from './fileSystem.js';

/** Every request so far. A test answers one through its methods. */
export const transfers = [];

function startTransfer(options, taskId, method, url, headers, formParts, callback) {
    const emitEvent = (eventName, fields) =>
        DeviceEventEmitter.emit(eventName, { taskId, ...fields });
    transfers.push({
        taskId,
        options,
        method,
        url,
        headers,
        formParts,
        isCancelled: false,
        sendPart: (written, total) =>
            emitEvent('ReactNativeBlobUtilProgress-upload', { written, total }),
        receivePart(content, total) {
            fakeDisk.writeFile(options.path, content);
            emitEvent('ReactNativeBlobUtilProgress', { written: content.length, total });
        },
        // The body is written and the request succeeds whatever the status is.
        reply({ status, headers: replyHeaders = {}, body }) {
            emitEvent('ReactNativeBlobUtilState', { state: '2', status, headers: replyHeaders });
            if (options.path) {
                fakeDisk.writeFile(options.path, body);
                callback(null, 'path', options.path, { status });
            } else {
                callback(null, 'utf8', body, { status });
            }
        },
        fail: message => callback(message),
    });
}

NativeModules.ReactNativeBlobUtil = {
    fetchBlob: startTransfer,
    fetchBlobForm: startTransfer,
    cancelRequest(taskId) {
        transfers.find(transfer => transfer.taskId === taskId).isCancelled = true;
    },
    getConstants: () => ({}),
    enableProgressReport() {},
    enableUploadProgressReport() {},
    addListener() {},
    removeListeners() {},
};
