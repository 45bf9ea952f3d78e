// Paths are relative to the document directory, which moves on iOS updates.

export const PHOTO_MAX_SIDE_PX = 1600;
export const THUMBNAIL_MAX_SIDE_PX = 320;

export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function getPhotoPath(userId: string, photoId: string): string {
  return `${getUserDirectory(userId)}/photos/${photoId}.jpg`;
}

/** The thumbnail exists whenever the photo's `localUri` is set. */
export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace(/\.jpg$/, '-thumbnail.jpg');
}

export function getReportPath(userId: string, reportId: string): string {
  return `${getUserDirectory(userId)}/reports/${reportId}.pdf`;
}

/** `fileId` differs for each logo, because image views cache by URI. */
export function getLogoPath(userId: string, fileId: string): string {
  return `${getUserDirectory(userId)}/logos/${fileId}.png`;
}
