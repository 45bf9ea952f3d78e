import {getThumbnailPath, THUMBNAIL_MAX_SIDE_PX} from '../Models/MediaPaths';
import type {ResizeOptions} from './ImageProcessor';
import type {Services} from './Services';

const THUMBNAIL_OPTIONS: ResizeOptions = {
  maxSidePx: THUMBNAIL_MAX_SIDE_PX,
  format: 'jpeg',
  quality: 0.6,
};

/** Writes the thumbnail of the stored photo at `photoPath`. */
export function saveThumbnail(
  {fileStore, imageProcessor}: Pick<Services, 'fileStore' | 'imageProcessor'>,
  photoPath: string,
): Promise<void> {
  const uri = fileStore.getUri(photoPath);
  return imageProcessor.saveResizedImage(uri, getThumbnailPath(photoPath), THUMBNAIL_OPTIONS);
}
