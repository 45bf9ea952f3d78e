import type {PdfViewProps} from '../../../App/Services/Views';

export function BrowserPdfView(_props: PdfViewProps) {
  return null;
}
