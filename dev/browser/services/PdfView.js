import { GlobalWorkerOptions, getDocument } from 'pdfjs-dist';
import PdfWorker from 'pdfjs-dist/build/pdf.worker.min.mjs?worker&inline';
import { useEffect, useEffectEvent, useRef } from 'react';

const PAGE_MARGIN_PX = 12;

async function drawPages(uri, widthPx) {
    GlobalWorkerOptions.workerPort ??= new PdfWorker();
    const data = await (await fetch(uri)).arrayBuffer();
    const pdf = await getDocument({ data, isEvalSupported: false }).promise;
    const canvases = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
        const page = await pdf.getPage(pageNumber);
        const scale = widthPx / page.getViewport({ scale: 1 }).width;
        const viewport = page.getViewport({ scale });
        const canvas = document.createElement('canvas');
        Object.assign(canvas, { width: viewport.width, height: viewport.height });
        Object.assign(canvas.style, styles.page);
        await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
        canvases.push(canvas);
    }
    return canvases;
}

export default function PdfView({ uri, onPageChange, onError }) {
    const containerRef = useRef(null);
    const handleError = useEffectEvent(onError);
    const showPages = useEffectEvent(canvases => {
        containerRef.current?.replaceChildren(...canvases);
        onPageChange(1, canvases.length);
    });

    useEffect(() => {
        const pageWidth = containerRef.current.clientWidth - 2 * PAGE_MARGIN_PX;
        drawPages(uri, pageWidth * devicePixelRatio).then(
            canvases => showPages(canvases),
            error => handleError(error),
        );
    }, [uri]);

    function handleScroll({ currentTarget: { scrollTop, scrollHeight, clientHeight, children } }) {
        const scrolledFraction = scrollTop / (scrollHeight - clientHeight);
        onPageChange(1 + Math.round(scrolledFraction * (children.length - 1)), children.length);
    }

    return <div ref={containerRef} tabIndex={0} style={styles.container} onScroll={handleScroll} />;
}

const styles = {
    container: { flex: 1, overflowY: 'auto', padding: PAGE_MARGIN_PX, paddingBottom: 0 },
    page: {
        display: 'block',
        width: '100%',
        marginBottom: `${PAGE_MARGIN_PX}px`,
        borderRadius: '4px',
    },
};
