import fc from 'fast-check';

import {
  NO_CORRECTION,
  parseOrientationCorrection,
} from '../../../../App/Services/Native/ExifOrientation';
import {createJpegHeader} from './Fakes/JpegHeader';

it.each([
  [1, 0, false],
  [2, 0, true],
  [3, 180, false],
  [4, 180, true],
  [5, 90, true],
  [6, 90, false],
  [7, 270, true],
  [8, 270, false],
])('maps orientation %i to %i degrees with isMirrored %s', (value, rotationDegrees, isMirrored) => {
  expect(parseOrientationCorrection(createJpegHeader(value))).toEqual({
    rotationDegrees,
    isMirrored,
  });
});

it('reads little-endian EXIF data', () => {
  expect(parseOrientationCorrection(createJpegHeader(6, 'II')).rotationDegrees).toBe(90);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['a JPEG without EXIF data', Buffer.concat([createJpegHeader(6).subarray(0, 20)], 1024)],
  ['a truncated EXIF segment', createJpegHeader(6).subarray(0, 56)],
  ['an undefined orientation value', createJpegHeader(9)],
])('returns no correction for %s', (_description, fileHeader) => {
  expect(parseOrientationCorrection(fileHeader)).toEqual(NO_CORRECTION);
});

it('does not throw when any one byte is corrupt', () => {
  const byteIndices = fc.nat(createJpegHeader(6).length - 1);

  fc.assert(
    fc.property(byteIndices, fc.nat(255), (byteIndex, byteValue) => {
      const fileHeader = createJpegHeader(6);
      fileHeader[byteIndex] = byteValue;

      expect(() => parseOrientationCorrection(fileHeader)).not.toThrow();
    }),
    {seed: 70, numRuns: 2000},
  );
});
