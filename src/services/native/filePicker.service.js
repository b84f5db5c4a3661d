import { stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';

// The picked file's own name comes from another app, so it is never used in a path.
const COPY_FILE_NAME = 'attachment';

async function pickDocument() {
    try {
        const [document] = await pick({ type: [types.pdf, types.images] });
        return document;
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) {
            return null;
        }
        throw error;
    }
}

/** Access to a picked file is temporary, and can end before its form is sent. */
async function copyToCache(uri) {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: COPY_FILE_NAME }],
        destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
        throw new Error(`Could not copy the picked file: ${copy.copyError}`);
    }
    return copy.localUri;
}

export function createFilePickerService(fileCache) {
    async function pickAttachment() {
        const signal = fileCache.getSignal();
        const document = await pickDocument();
        if (document === null) {
            return null;
        }
        const uri = await copyToCache(document.uri);
        if (signal.aborted) {
            // The session ended while the picker was open.
            await fileCache.removeTemporaryFile(uri);
            return null;
        }
        // An Android document provider may omit the name and the size.
        const { size } = await stat(uri);
        return { uri, name: document.name ?? COPY_FILE_NAME, type: document.type, size };
    }

    return { pickAttachment };
}
