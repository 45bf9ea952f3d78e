import {Platform} from 'react-native';

import type {ResizeOptions} from '../../../../App/Services/ImageProcessor';
import {nativeImageProcessor} from '../../../../App/Services/Native/NativeImageProcessor';
import {files, resetFileAccess} from './Fakes/FakeFileAccess';
import {decodedSizesByPath, type SavedImage} from './Fakes/FakeNitroImage';
import {createJpegHeader} from './Fakes/JpegHeader';

jest.mock('react-native-file-access', () => jest.requireActual<object>('./Fakes/FakeFileAccess'));
jest.mock('react-native-nitro-image', () => jest.requireActual<object>('./Fakes/FakeNitroImage'));

const SOURCE_PATH = '/cache/source.jpg';
const JPEG_OPTIONS: ResizeOptions = {maxSidePx: 1600, format: 'jpeg', quality: 0.8};

type SourceImage = {width: number; height: number; orientation?: number};

async function processImage({width, height, orientation = 1}: SourceImage, options = JPEG_OPTIONS) {
  files.set(SOURCE_PATH, createJpegHeader(orientation));
  decodedSizesByPath.set(SOURCE_PATH, {width, height});
  await nativeImageProcessor.saveResizedImage(`file://${SOURCE_PATH}`, 'photos/p1', options);
  return JSON.parse(String(files.get('/documents/photos/p1'))) as SavedImage;
}

beforeEach(() => {
  resetFileAccess();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it.each([
  [
    {width: 4000, height: 3000},
    {width: 1600, height: 1200},
  ],
  [
    {width: 3000, height: 4000},
    {width: 1200, height: 1600},
  ],
  [
    {width: 800, height: 600},
    {width: 800, height: 600},
  ],
  [
    {width: 8000, height: 2},
    {width: 1600, height: 1},
  ],
])('resizes %j to %j', async (sourceSize, expectedSize) => {
  expect(await processImage(sourceSize)).toMatchObject(expectedSize);
});

it('rotates a portrait photo that relies on EXIF orientation on Android', async () => {
  const savedImage = await processImage({width: 4000, height: 3000, orientation: 6});

  expect(savedImage).toMatchObject({width: 1200, height: 1600, transforms: ['rotate 90']});
});

it('mirrors after rotating', async () => {
  const savedImage = await processImage({width: 4000, height: 3000, orientation: 5});

  expect(savedImage.transforms).toEqual(['rotate 90', 'mirror']);
});

it('does not rotate on iOS, where the decoder applies the orientation', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const savedImage = await processImage({width: 3000, height: 4000, orientation: 6});

  expect(savedImage).toMatchObject({width: 1200, height: 1600, transforms: []});
});

it("passes the JPEG quality in the library's range of 0 to 100", async () => {
  expect(await processImage({width: 800, height: 600})).toMatchObject({format: 'jpg', quality: 80});
});

it('saves a logo as PNG, which keeps its transparency', async () => {
  const savedImage = await processImage(
    {width: 800, height: 600},
    {...JPEG_OPTIONS, format: 'png'},
  );

  expect(savedImage.format).toBe('png');
});
