import {generatePDF} from 'react-native-html-to-pdf';

import type {PdfGenerator} from '../PdfGenerator';
import {createFileUri} from './FileOperations';
import {createSerialQueue} from './SerialQueue';

const A4_WIDTH_PT = 595;
const A4_HEIGHT_PT = 842;

/** iOS has no native timeout. Android's is 180 s (see patches/) and must release the converter first. */
export const PDF_TIMEOUT_MS = 185_000;

async function convertWithTimeout(html: string): Promise<string> {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timerId = setTimeout(
      () => reject(new Error(`PDF generation exceeded ${PDF_TIMEOUT_MS} ms`)),
      PDF_TIMEOUT_MS,
    );
  });
  try {
    const conversion = generatePDF({
      html,
      width: A4_WIDTH_PT,
      height: A4_HEIGHT_PT,
      // The iOS defaults are a 10 pt margin, a beige page and no CSS backgrounds.
      padding: 0,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    const {filePath} = await Promise.race([conversion, timeout]);
    return createFileUri(filePath);
  } finally {
    clearTimeout(timerId);
  }
}

export function createNativePdfGenerator(): PdfGenerator {
  // A concurrent call is rejected on Android, and on iOS leaves the first one pending forever.
  const enqueue = createSerialQueue();
  return {generatePdf: html => enqueue(() => convertWithTimeout(html))};
}
