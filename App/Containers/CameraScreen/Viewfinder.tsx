import {useIsFocused} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';

import {IconButton} from '../../Components/IconButton';
import {useViews} from '../../Components/ViewsContext';
import type {CameraHandle} from '../../Services/Views';
import {useAppSelector} from '../../Stores/Hooks';
import {NoticeActions} from '../../Stores/Notice/Actions';
import {selectIsForeground} from '../../Stores/Phone/Selectors';
import {styles} from './CameraScreenStyle';

type Props = {
  onCapture: (uri: string) => void;
  onError: () => void;
  onOpenLibrary: () => void;
  /** Shown over the live picture. */
  children: ReactNode;
};

export function Viewfinder({onCapture, onError, onOpenLibrary, children}: Props) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {CameraView} = useViews();
  const cameraRef = useRef<CameraHandle>(null);
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto() {
    if (!cameraRef.current) {
      return;
    }
    setIsCapturing(true);
    try {
      onCapture(await cameraRef.current.takePhoto());
    } catch {
      dispatch(NoticeActions.show({tone: 'negative', messageKey: 'camera.captureFailed'}));
    } finally {
      setIsCapturing(false);
    }
  }

  return (
    <>
      <View style={styles.picture}>
        <CameraView
          ref={cameraRef}
          isActive={isFocused && isForeground}
          isTorchOn={isTorchOn}
          onError={onError}
        />
        <View style={styles.overlay}>{children}</View>
      </View>
      <SafeAreaView edges={['left', 'right', 'bottom']}>
        <View style={styles.controls}>
          <View style={styles.sideControl}>
            <IconButton
              icon="image-multiple-outline"
              label={t('camera.library')}
              isOnHeader
              onPress={onOpenLibrary}
            />
          </View>
          <Pressable
            role="button"
            aria-label={t('camera.shutter')}
            disabled={isCapturing}
            onPress={capturePhoto}
            style={({pressed}) => [styles.shutter, (pressed || isCapturing) && styles.dimmed]}
          >
            <View style={styles.shutterCore} />
          </Pressable>
          <View style={styles.sideControl}>
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
              label={t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
              isOnHeader
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </View>
      </SafeAreaView>
    </>
  );
}
