import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {Images, type Image} from 'react-native-nitro-image';

import type {ImageProcessor} from '../ImageProcessor';
import {parseOrientationCorrection} from './ExifOrientation';
import {createFileUri} from './FileOperations';
import {nativeFileStore} from './NativeFileStore';

// The EXIF segment is at most 64 KiB and normally the first or second one.
const FILE_HEADER_LENGTH = 128 * 1024;

// An image that already fits is redrawn too, since that applies the EXIF orientation on iOS.
function resizeToFit(image: Image, maxSidePx: number): Promise<Image> {
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const scaleSide = (sidePx: number) => Math.max(1, Math.round(sidePx * scale));
  return image.resizeAsync(scaleSide(image.width), scaleSide(image.height));
}

async function applyExifOrientation(image: Image, sourceUri: string): Promise<Image> {
  const fileHeader = await FileSystem.readFileChunk(sourceUri, 0, FILE_HEADER_LENGTH, 'base64');
  const {rotationDegrees, isMirrored} = parseOrientationCorrection(toByteArray(fileHeader));
  const rotatedImage = rotationDegrees === 0 ? image : await image.rotateAsync(rotationDegrees);
  return isMirrored ? rotatedImage.mirrorHorizontallyAsync() : rotatedImage;
}

export const nativeImageProcessor: ImageProcessor = {
  async saveResizedImage(sourceUri, path, {maxSidePx, format, quality}) {
    const resizedImage = await resizeToFit(await Images.loadFromFileAsync(sourceUri), maxSidePx);
    // The library decodes with BitmapFactory on Android, which ignores EXIF.
    const uprightImage =
      Platform.OS === 'android'
        ? await applyExifOrientation(resizedImage, sourceUri)
        : resizedImage;
    const temporaryPath = await uprightImage.saveToTemporaryFileAsync(
      format === 'jpeg' ? 'jpg' : 'png',
      Math.round(quality * 100),
    );
    await nativeFileStore.importFile(createFileUri(temporaryPath), path);
  },
};
