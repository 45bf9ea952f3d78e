export const MAX_PHOTOS_PER_TAP = 10;

/** A photo for display. The URIs are absolute, and null until its file is downloaded. */
export type TapPhoto = {
  id: string;
  takenAt: number;
  uri: string | null;
  thumbnailUri: string | null;
};

/** Two offline devices can each add photos, so `photoCount` can exceed the limit. */
export function getRemainingPhotoCount(photoCount: number): number {
  return Math.max(0, MAX_PHOTOS_PER_TAP - photoCount);
}
