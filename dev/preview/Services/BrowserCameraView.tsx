import {useImperativeHandle} from 'react';
import {Image, StyleSheet} from 'react-native';

import type {CameraViewProps} from '../../../App/Services/Views';
import {drawTapPicture} from './TapPicture';

/** Shows a drawn washbasin in place of a live picture, so it needs no camera. */
export function BrowserCameraView({ref, isTorchOn}: CameraViewProps) {
  const uri = drawTapPicture(isTorchOn);
  useImperativeHandle(ref, () => ({takePhoto: async () => uri}), [uri]);
  return <Image aria-hidden source={{uri}} resizeMode="cover" style={StyleSheet.absoluteFill} />;
}
