import type {PdfGenerator} from '../../../App/Services/PdfGenerator';

export const PRINT_PATH = '/print-pdf';
export const PRINT_CONTENT_TYPE = 'text/html';
export const PRINT_TIMEOUT_MS = 180_000;

/** Has the Vite server print the HTML; see `pdfPrintPlugin.ts`. */
export const browserPdfGenerator: PdfGenerator = {
  async generatePdf(html) {
    const response = await fetch(PRINT_PATH, {
      method: 'POST',
      headers: {'content-type': PRINT_CONTENT_TYPE},
      body: new Blob([html]),
      signal: AbortSignal.timeout(PRINT_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`POST ${PRINT_PATH} answered with status ${response.status}`);
    }
    return URL.createObjectURL(await response.blob());
  },
};
