import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {EqualWidthRow} from '../../Components/EqualWidthRow';
import {HeaderBar} from '../../Components/HeaderBar';
import {LoadingState} from '../../Components/LoadingState';
import {Screen} from '../../Components/Screen';
import {ScrollContent} from '../../Components/ScrollContent';
import {useRequest} from '../../Stores/Hooks';
import {TapActions} from '../../Stores/Tap/Actions';
import type {ScreenProps} from '../Root/Routes';
import {LibraryDeniedCallout} from '../Shared/LibraryDeniedCallout';
import {PhotoImage} from '../TapPhotos/PhotoImage';
import {useLibraryImport} from '../TapPhotos/useLibraryImport';
import {styles} from './CameraScreenStyle';
import {useCameraAccess} from './useCameraAccess';
import {Viewfinder} from './Viewfinder';

export function CameraScreen({navigation, route: {params: tap}}: ScreenProps<'Camera'>) {
  const {t} = useTranslation();
  const {access, requestAccess, markUnavailable, openSettings} = useCameraAccess();
  const {importPhotos, isImporting, isLibraryDenied} = useLibraryImport();
  const [addCameraPhoto, isSaving] = useRequest(TapActions.addCameraPhoto);
  const [capturedUri, setCapturedUri] = useState<string | null>(null);

  async function savePhoto(uri: string) {
    const outcome = await addCameraPhoto({...tap, uri});
    if (outcome.isOk && outcome.value && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function openLibrary() {
    if ((await importPhotos(tap)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const header = (
    <HeaderBar title={t('camera.title')} backIcon="close" onBack={navigation.goBack} />
  );

  if (capturedUri) {
    return (
      <Screen
        header={header}
        footer={
          <EqualWidthRow>
            <Button
              label={t('camera.retake')}
              variant="secondary"
              isDisabled={isSaving}
              onPress={() => setCapturedUri(null)}
            />
            <Button
              label={t('camera.use')}
              isBusy={isSaving}
              onPress={() => savePhoto(capturedUri)}
            />
          </EqualWidthRow>
        }
      >
        <View style={styles.picture}>
          <PhotoImage uri={capturedUri} isFullScreen />
        </View>
      </Screen>
    );
  }

  if (access === null || isImporting) {
    return (
      <Screen header={header}>
        <LoadingState />
      </Screen>
    );
  }

  if (access === 'granted') {
    return (
      <View style={styles.picture}>
        {header}
        <Viewfinder
          onCapture={setCapturedUri}
          onError={markUnavailable}
          onOpenLibrary={openLibrary}
        >
          {isLibraryDenied && <LibraryDeniedCallout />}
        </Viewfinder>
      </View>
    );
  }

  const problem = access === 'unavailable' ? 'unavailable' : 'denied';
  return (
    <Screen
      header={header}
      footer={
        <>
          {problem === 'denied' && (
            <Button label={t('common.openSettings')} onPress={openSettings} />
          )}
          {problem === 'unavailable' && (
            <Button label={t('common.tryAgain')} onPress={requestAccess} />
          )}
          <Button
            label={t('camera.library')}
            variant="secondary"
            icon="image-multiple-outline"
            onPress={openLibrary}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          tone="warning"
          icon="camera-off-outline"
          title={t(`camera.${problem}Title`)}
          message={t(`camera.${problem}Message`)}
        />
        {isLibraryDenied && <LibraryDeniedCallout />}
      </ScrollContent>
    </Screen>
  );
}
