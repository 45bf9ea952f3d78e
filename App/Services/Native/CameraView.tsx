import {useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type {CameraViewProps} from '../Views';
import {createFileUri} from './FileOperations';

export function CameraView({ref, isActive, isTorchOn, onError}: CameraViewProps) {
  const backCamera = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  const [isStarted, setIsStarted] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile({flashMode: 'off'}, {});
        return createFileUri(filePath);
      },
    }),
    [photoOutput],
  );

  // On Android any torch mode, `off` included, fails without a torch or a running session.
  const canSetTorch = isActive && isStarted && backCamera?.hasTorch === true;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // Given a position instead of a device, the session reports a missing camera to `onError`.
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
}
