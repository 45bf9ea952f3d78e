import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';

import {PHOTO_MAX_SIDE_PX} from '../../Models/MediaPaths';
import type {PhotoSource} from '../PhotoSource';

export const nativePhotoSource: PhotoSource = {
  async pickImages(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Together these four options make both platforms convert HEIC to JPEG. A PNG stays a PNG.
      maxWidth: PHOTO_MAX_SIDE_PX,
      maxHeight: PHOTO_MAX_SIDE_PX,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return {status: 'cancelled'};
    }
    if (response.errorCode === 'permission') {
      return {status: 'denied'};
    }
    if (response.errorCode) {
      throw new Error(`image picker failed with errorCode ${response.errorCode}`);
    }
    const uris = (response.assets ?? []).flatMap(asset => asset.uri ?? []);
    // Without the system photo picker, Android opens a file chooser that ignores `selectionLimit`.
    return {status: 'picked', uris: uris.slice(0, maxCount)};
  },

  async requestCameraPermission() {
    const status = await request(
      Platform.OS === 'android' ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA,
    );
    return status === 'limited' ? 'granted' : status;
  },
};
