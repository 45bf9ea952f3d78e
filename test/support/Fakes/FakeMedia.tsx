import {useImperativeHandle} from 'react';

import type {ImageProcessor, ResizeOptions} from '../../../App/Services/ImageProcessor';
import type {CameraPermission, LibraryPick, PhotoSource} from '../../../App/Services/PhotoSource';
import type {CameraViewProps} from '../../../App/Services/Views';
import type {InMemoryFileStore} from './InMemoryFileStore';

/** Copies the bytes unchanged and records the options. */
export class FakeImageProcessor implements ImageProcessor {
  readonly optionsByPath = new Map<string, ResizeOptions>();

  constructor(private readonly fileStore: InMemoryFileStore) {}

  async saveResizedImage(sourceUri: string, path: string, options: ResizeOptions) {
    this.fileStore.files.set(path, this.fileStore.readUri(sourceUri));
    this.optionsByPath.set(path, options);
  }
}

export class FakePhotoSource implements PhotoSource {
  nextPick: LibraryPick = {status: 'cancelled'};
  cameraPermission: CameraPermission = 'granted';

  async pickImages() {
    return this.nextPick;
  }

  async requestCameraPermission() {
    return this.cameraPermission;
  }
}

export function createFakeCameraView(fileStore: InMemoryFileStore) {
  return function FakeCameraView({ref}: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => fileStore.createTemporaryFile('camera image'),
    }));
    return null;
  };
}
