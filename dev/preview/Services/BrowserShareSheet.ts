import type {FileStore} from '../../../App/Services/FileStore';
import type {ShareSheet} from '../../../App/Services/ShareSheet';

/** A download stands in for the share sheet. */
export function createBrowserShareSheet(fileStore: FileStore): ShareSheet {
  return {
    async sharePdf({path, fileName}) {
      const link = {href: fileStore.getUri(path), download: fileName};
      Object.assign(document.createElement('a'), link).click();
    },
  };
}
