export type LibraryPick =
  {status: 'picked'; uris: string[]} | {status: 'cancelled'} | {status: 'denied'};

/** `blocked`: only the system settings can grant the permission. */
export type CameraPermission = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface PhotoSource {
  /** Opens the system's photo picker. The URIs name temporary files. */
  pickImages(maxCount: number): Promise<LibraryPick>;
  requestCameraPermission(): Promise<CameraPermission>;
}
