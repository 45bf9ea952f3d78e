import type {CameraViewProps} from '../../../App/Services/Views';

export function BrowserCameraView(_props: CameraViewProps) {
  return null;
}
