import type {CameraPermission} from '../../../App/Models/CameraPermission';
import type {LibraryPick, PhotoSource} from '../../../App/Services/PhotoSource';

/** The browser's file chooser stands in for the photo library. */
export class BrowserPhotoSource implements PhotoSource {
  cameraPermission: CameraPermission = 'granted';

  pickImages(maxCount: number): Promise<LibraryPick> {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    return new Promise(resolve => {
      input.oncancel = () => resolve({status: 'cancelled'});
      input.onchange = () => {
        const files = Array.from(input.files ?? []).slice(0, maxCount);
        resolve({status: 'picked', uris: files.map(file => URL.createObjectURL(file))});
      };
      input.click();
    });
  }

  async requestCameraPermission(): Promise<CameraPermission> {
    return this.cameraPermission;
  }
}
