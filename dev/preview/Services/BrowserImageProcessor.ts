import type {ImageProcessor} from '../../../App/Services/ImageProcessor';
import type {BrowserFileStore} from './BrowserFileStore';

export function createBrowserImageProcessor(fileStore: BrowserFileStore): ImageProcessor {
  return {
    async saveResizedImage(sourceUri, path, {maxSidePx, format, quality}) {
      // createImageBitmap applies the EXIF orientation.
      const image = await createImageBitmap(await (await fetch(sourceUri)).blob());
      const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(
        Math.round(image.width * scale),
        Math.round(image.height * scale),
      );
      canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
      await fileStore.writeBlob(
        path,
        await canvas.convertToBlob({type: `image/${format}`, quality}),
      );
    },
  };
}
