import type {PDFDocumentLoadingTask, PDFDocumentProxy} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useRef, useState, type CSSProperties} from 'react';

import type {PdfViewProps} from '../../../App/Services/Views';

const CANVAS_PIXEL_RATIO = 2;
const A4_WIDTH_PT = 595;
const A4_HEIGHT_PT = 842;
// Only the pages this near to the current one hold a bitmap.
const RENDERED_PAGE_DISTANCE = 2;

const LIST_STYLE: CSSProperties = {position: 'absolute', inset: 0, overflowY: 'auto'};
const PAGE_STYLE: CSSProperties = {
  aspectRatio: A4_WIDTH_PT / A4_HEIGHT_PT,
  marginBottom: 10,
  background: 'white',
};
const CANVAS_STYLE: CSSProperties = {display: 'block', width: '100%'};

/** Draws with pdf.js, because headless Chromium has no PDF viewer. */
export function BrowserPdfView({uri, accessibilityLabel, onPageChange, onError}: PdfViewProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const pageCount = pdf?.numPages ?? 0;
  const reportError = useEffectEvent(onError);
  const reportPage = useEffectEvent(onPageChange);

  useEffect(() => {
    let isCurrent = true;
    let task: PDFDocumentLoadingTask | undefined;
    async function loadPdf() {
      const pdfjs = await import('pdfjs-dist');
      pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
      if (isCurrent) {
        // Glyphs drawn as paths stay legible at a phone's width, where hinted fonts do not.
        task = pdfjs.getDocument({url: uri, disableFontFace: true});
        setPdf(await task.promise);
      }
    }
    loadPdf().catch((error: Error) => isCurrent && reportError(error));
    return () => {
      isCurrent = false;
      setPdf(null);
      void task?.destroy();
    };
  }, [uri]);

  useEffect(() => {
    if (pageCount > 0) {
      reportPage(currentIndex + 1, pageCount);
    }
  }, [currentIndex, pageCount]);

  return (
    <div
      role="document"
      aria-label={accessibilityLabel}
      style={LIST_STYLE}
      onScroll={({currentTarget: {scrollTop, scrollHeight, clientHeight}}) => {
        const fraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
        setCurrentIndex(Math.round(fraction * Math.max(0, pageCount - 1)));
      }}
    >
      {Array.from({length: pageCount}, (_, index) => (
        <div key={index} style={PAGE_STYLE}>
          {pdf && Math.abs(index - currentIndex) <= RENDERED_PAGE_DISTANCE && (
            <PageCanvas pdf={pdf} pageNumber={index + 1} />
          )}
        </div>
      ))}
    </div>
  );
}

/** Sets `data-rendered` once the page is drawn, for tests to wait on. */
function PageCanvas({pdf, pageNumber}: {pdf: PDFDocumentProxy; pageNumber: number}) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    async function drawPage(canvas: HTMLCanvasElement) {
      const page = await pdf.getPage(pageNumber);
      // A hidden screen has no width.
      const widthPx = (canvas.clientWidth || A4_WIDTH_PT) * CANVAS_PIXEL_RATIO;
      const viewport = page.getViewport({scale: widthPx / A4_WIDTH_PT});
      Object.assign(canvas, {width: viewport.width, height: viewport.height});
      const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
      await page.render({canvasContext, viewport}).promise;
      canvas.dataset.rendered = '';
    }
    // Closing the document rejects the pages that are still being drawn.
    drawPage(canvasRef.current as HTMLCanvasElement).catch(
      error => canvasRef.current && console.warn(`page ${pageNumber} was not drawn`, error),
    );
  }, [pdf, pageNumber]);

  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
}
