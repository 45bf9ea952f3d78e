// A fake of react-native-nitro-image. Like the library on Android, it ignores EXIF orientation.
import {files, parsePath} from './FakeFileAccess';

type ImageState = {width: number; height: number; transforms: string[]};

/** The fake writes this as JSON in place of encoded pixels. */
export type SavedImage = ImageState & {format: string; quality: number};

export const decodedSizesByPath = new Map<string, {width: number; height: number}>();

function createImage(state: ImageState) {
  const {width, height, transforms} = state;
  const deriveImage = (changes: Partial<ImageState>): Promise<unknown> =>
    Promise.resolve(createImage({...state, ...changes}));

  return {
    width,
    height,
    resizeAsync: (newWidth: number, newHeight: number) =>
      deriveImage({width: newWidth, height: newHeight}),
    rotateAsync: (degrees: number) =>
      deriveImage({
        ...(degrees === 180 ? {} : {width: height, height: width}),
        transforms: [...transforms, `rotate ${degrees}`],
      }),
    mirrorHorizontallyAsync: () => deriveImage({transforms: [...transforms, 'mirror']}),
    saveToTemporaryFileAsync(format: string, quality: number) {
      const path = `/cache/image.${format}`;
      files.set(path, Buffer.from(JSON.stringify({...state, format, quality})));
      return Promise.resolve(path);
    },
  };
}

export const Images = {
  loadFromFileAsync(uri: string) {
    const size = decodedSizesByPath.get(parsePath(uri));
    return size
      ? Promise.resolve(createImage({...size, transforms: []}))
      : Promise.reject(new Error(`Failed to load Image from file! (Path: ${uri})`));
  },
};
