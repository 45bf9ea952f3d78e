import type {CameraPermission} from '../Models/CameraPermission';

export type LibraryPick =
  {status: 'picked'; uris: string[]} | {status: 'cancelled'} | {status: 'denied'};

export interface PhotoSource {
  /** Opens the system's photo picker. The URIs name temporary files. */
  pickImages(maxCount: number): Promise<LibraryPick>;
  requestCameraPermission(): Promise<CameraPermission>;
}
