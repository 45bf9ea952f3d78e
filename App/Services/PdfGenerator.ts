export interface PdfGenerator {
  /**
   * Prints static HTML on A4 pages without margins and returns the URI of a temporary file.
   * Calls run one at a time, and each rejects after a timeout.
   */
  generatePdf(html: string): Promise<string>;
}
