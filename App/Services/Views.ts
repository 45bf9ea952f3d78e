import type {ComponentType, Ref} from 'react';

export type CameraHandle = {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
};

export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called when there is no back camera or its session fails. */
  onError: (error: Error) => void;
};

export type PdfViewProps = {
  uri: string;
  accessibilityLabel: string;
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: (error: Error) => void;
};

/** Components backed by native code. Each fills its parent. */
export type Views = {
  CameraView: ComponentType<CameraViewProps>;
  PdfView: ComponentType<PdfViewProps>;
};
