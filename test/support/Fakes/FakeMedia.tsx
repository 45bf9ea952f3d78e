import {useImperativeHandle} from 'react';
import {View} from 'react-native';

import type {CameraPermission} from '../../../App/Models/CameraPermission';
import type {ImageProcessor, ResizeOptions} from '../../../App/Services/ImageProcessor';
import type {LibraryPick, PhotoSource} from '../../../App/Services/PhotoSource';
import type {CameraViewProps} from '../../../App/Services/Views';
import type {InMemoryFileStore} from './InMemoryFileStore';

/** The content of a file that FakeImageProcessor fails to decode. */
export const DAMAGED_IMAGE = 'damaged image';

/** Copies the bytes unchanged and records the options. */
export class FakeImageProcessor implements ImageProcessor {
  readonly optionsByPath = new Map<string, ResizeOptions>();

  constructor(private readonly fileStore: InMemoryFileStore) {}

  async saveResizedImage(sourceUri: string, path: string, options: ResizeOptions) {
    const content = this.fileStore.readUri(sourceUri);
    if (content.toString() === DAMAGED_IMAGE) {
      throw new Error(`cannot decode the image at sourceUri ${sourceUri}`);
    }
    this.fileStore.files.set(path, content);
    this.optionsByPath.set(path, options);
  }
}

export class FakePhotoSource implements PhotoSource {
  nextPick: LibraryPick = {status: 'cancelled'};
  cameraPermission: CameraPermission = 'granted';

  async pickImages(maxCount: number): Promise<LibraryPick> {
    const pick = this.nextPick;
    return pick.status === 'picked' ? {...pick, uris: pick.uris.slice(0, maxCount)} : pick;
  }

  async requestCameraPermission() {
    return this.cameraPermission;
  }
}

export function createFakeCameraView(fileStore: InMemoryFileStore) {
  return function FakeCameraView({ref, ...props}: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => fileStore.createTemporaryFile('camera image'),
    }));
    return <View testID="camera" {...props} />;
  };
}
