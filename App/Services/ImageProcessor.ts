export type ResizeOptions = {
  maxSidePx: number;
  format: 'jpeg' | 'png';
  /** JPEG quality from 0 to 1. */
  quality: number;
};

export interface ImageProcessor {
  /** Writes an upright copy to the FileStore `path`. A smaller image keeps its size. */
  saveResizedImage(sourceUri: string, path: string, options: ResizeOptions): Promise<void>;
}
