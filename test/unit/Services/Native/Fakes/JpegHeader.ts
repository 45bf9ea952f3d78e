/** Returns the start of a JPEG: a JFIF segment, then EXIF with a camera make and the orientation. */
export function createJpegHeader(orientation: number, byteOrder: 'II' | 'MM' = 'MM'): Buffer {
  const orientationHex = orientation.toString(16).padStart(2, '0');
  const tiffHex = {
    MM: `4d4d002a00000008 0002 010f00020000000258000000 0112000300000001 00${orientationHex}0000 00000000`,
    II: `49492a0008000000 0200 0f0102000200000058000000 1201030001000000 ${orientationHex}000000 00000000`,
  }[byteOrder];
  const jfifSegmentHex = 'ffe0 0010 4a46494600 0101 00 0001 0001 0000';
  const exifSegmentHex = `ffe1 002e 457869660000 ${tiffHex}`;
  return Buffer.from(`ffd8 ${jfifSegmentHex} ${exifSegmentHex} ffda`.replaceAll(' ', ''), 'hex');
}
