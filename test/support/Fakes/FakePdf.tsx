import {View} from 'react-native';

import type {PdfGenerator} from '../../../App/Services/PdfGenerator';
import type {PdfShareRequest, ShareSheet} from '../../../App/Services/ShareSheet';
import type {PdfViewProps} from '../../../App/Services/Views';
import type {InMemoryFileStore} from './InMemoryFileStore';

/** The generated file holds the HTML itself. */
export class FakePdfGenerator implements PdfGenerator {
  isFailing = false;
  /** How long a print takes on Jest's fake timers. */
  durationMs = 0;
  printCount = 0;

  constructor(private readonly fileStore: InMemoryFileStore) {}

  async generatePdf(html: string) {
    this.printCount += 1;
    if (this.durationMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.durationMs));
    }
    if (this.isFailing) {
      throw new Error('PDF generation failed');
    }
    return this.fileStore.createTemporaryFile(html);
  }
}

export class FakeShareSheet implements ShareSheet {
  isFailing = false;
  readonly requests: PdfShareRequest[] = [];

  async sharePdf(request: PdfShareRequest) {
    if (this.isFailing) {
      throw new Error('share sheet failed to open');
    }
    this.requests.push(request);
  }
}

export function FakePdfView({uri, accessibilityLabel}: PdfViewProps) {
  return <View accessible aria-label={accessibilityLabel} testID={uri} />;
}
