import type {PdfGenerator} from '../../../App/Services/PdfGenerator';

export const browserPdfGenerator: PdfGenerator = {
  generatePdf: () => Promise.reject(new Error('no printer')),
};
