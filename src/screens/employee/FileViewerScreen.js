import ScreenLayout from '../../components/common/ScreenLayout.js';
import DownloadProgress from '../../components/documents/DownloadProgress.js';
import FileFailure from '../../components/documents/FileFailure.js';
import ImageViewer from '../../components/documents/ImageViewer.js';
import PdfViewer from '../../components/documents/PdfViewer.js';
import { useLocalFile } from '../../hooks/documents/useLocalFile.js';

/** route.params: title, the API `path`, the `fileName` of the stored copy, and contentType. */
export default function FileViewerScreen({ route }) {
    const { title, path, fileName, contentType } = route.params;
    const { uri, error, retry, discard } = useLocalFile({ path, fileName });
    const Viewer = contentType === 'application/pdf' ? PdfViewer : ImageViewer;
    return (
        <ScreenLayout title={title} isScrollable={false} background={uri ? 'track' : 'page'}>
            {Boolean(uri) && <Viewer uri={uri} label={title} onError={discard} />}
            {error && <FileFailure error={error} onRetry={retry} />}
            {!uri && !error && <DownloadProgress fileName={fileName} />}
        </ScreenLayout>
    );
}
