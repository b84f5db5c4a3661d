import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadFile, removeStoredFiles } from '../../store/documents/downloads.thunks.js';

/**
 * Loads the stored copy of an API file, downloading it when needed. Returns {uri, error, retry,
 * discard}; discard removes a copy that cannot be displayed, so that retry downloads it again.
 */
export function useLocalFile({ path, fileName }) {
    const dispatch = useDispatch();
    const [result, setResult] = useState({});

    const startLoading = useCallback(() => {
        setResult({});
        dispatch(loadFile({ path, fileName })).then(
            uri => setResult({ uri }),
            error => setResult({ error }),
        );
    }, [dispatch, path, fileName]);

    useEffect(startLoading, [startLoading]);

    function discardFile() {
        setResult({ error: { code: 'file_unreadable' } });
        dispatch(removeStoredFiles([fileName]));
    }

    return { ...result, retry: startLoading, discard: discardFile };
}
