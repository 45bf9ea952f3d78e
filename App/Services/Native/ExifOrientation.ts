/** What turns the stored pixels upright: first the clockwise rotation, then a horizontal mirror. */
export type OrientationCorrection = {rotationDegrees: 0 | 90 | 180 | 270; isMirrored: boolean};

export const NO_CORRECTION: OrientationCorrection = {rotationDegrees: 0, isMirrored: false};

const CORRECTIONS_BY_EXIF_VALUE: Record<number, OrientationCorrection> = {
  2: {rotationDegrees: 0, isMirrored: true},
  3: {rotationDegrees: 180, isMirrored: false},
  4: {rotationDegrees: 180, isMirrored: true},
  5: {rotationDegrees: 90, isMirrored: true},
  6: {rotationDegrees: 90, isMirrored: false},
  7: {rotationDegrees: 270, isMirrored: true},
  8: {rotationDegrees: 270, isMirrored: false},
};

const START_OF_IMAGE_MARKER = 0xffd8;
const APP1_MARKER = 0xffe1;
const START_OF_SCAN_MARKER = 0xffda;
const EXIF_SIGNATURE = 0x45786966; // "Exif"
const EXIF_HEADER_LENGTH = 10; // The marker, the segment length and "Exif\0\0".
const LITTLE_ENDIAN_SIGNATURE = 0x4949; // "II"
const TIFF_HEADER_LENGTH = 8;
const TIFF_ENTRY_LENGTH = 12;
const ORIENTATION_TAG = 0x0112;

/** Returns the offset of the TIFF structure that holds a JPEG's EXIF tags. */
function findTiffOffset(view: DataView): number | null {
  if (view.byteLength < 2 || view.getUint16(0) !== START_OF_IMAGE_MARKER) {
    return null;
  }
  let offset = 2;
  while (offset + EXIF_HEADER_LENGTH + TIFF_HEADER_LENGTH <= view.byteLength) {
    const marker = view.getUint16(offset);
    if (marker === START_OF_SCAN_MARKER) {
      return null;
    }
    if (marker === APP1_MARKER && view.getUint32(offset + 4) === EXIF_SIGNATURE) {
      return offset + EXIF_HEADER_LENGTH;
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}

function findOrientationValue(view: DataView, tiffOffset: number): number | null {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_SIGNATURE;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  if (directoryOffset + 2 > view.byteLength) {
    return null;
  }
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const entryOffset = directoryOffset + 2 + entryIndex * TIFF_ENTRY_LENGTH;
    if (entryOffset + TIFF_ENTRY_LENGTH > view.byteLength) {
      return null;
    }
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return null;
}

/** `fileHeader` is the start of an image file. Anything but a JPEG with a valid tag needs no correction. */
export function parseOrientationCorrection(fileHeader: Uint8Array): OrientationCorrection {
  const view = new DataView(fileHeader.buffer, fileHeader.byteOffset, fileHeader.byteLength);
  const tiffOffset = findTiffOffset(view);
  const exifValue = tiffOffset === null ? null : findOrientationValue(view, tiffOffset);
  return exifValue === null
    ? NO_CORRECTION
    : (CORRECTIONS_BY_EXIF_VALUE[exifValue] ?? NO_CORRECTION);
}
