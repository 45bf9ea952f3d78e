import {View} from 'react-native';

import type {PdfGenerator} from '../../../App/Services/PdfGenerator';
import type {PdfShareRequest, ShareSheet} from '../../../App/Services/ShareSheet';
import type {PdfViewProps} from '../../../App/Services/Views';
import type {InMemoryFileStore} from './InMemoryFileStore';

/** The generated file holds the HTML itself. */
export class FakePdfGenerator implements PdfGenerator {
  constructor(private readonly fileStore: InMemoryFileStore) {}

  async generatePdf(html: string) {
    return this.fileStore.createTemporaryFile(html);
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly requests: PdfShareRequest[] = [];

  async sharePdf(request: PdfShareRequest) {
    this.requests.push(request);
  }
}

export function FakePdfView({uri, accessibilityLabel}: PdfViewProps) {
  return <View accessible aria-label={accessibilityLabel} testID={uri} />;
}
