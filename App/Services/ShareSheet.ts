export type PdfShareRequest = {
  /** FileStore path of the PDF. */
  path: string;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  subject: string;
  recipients: string[];
};

export interface ShareSheet {
  /** Resolves when the sheet closes, also when the user cancels. */
  sharePdf(request: PdfShareRequest): Promise<void>;
}
