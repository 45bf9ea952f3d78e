import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import {LoadingState} from '../../Components/LoadingState';
import {Screen} from '../../Components/Screen';
import {ScrollContent} from '../../Components/ScrollContent';
import {useAppSelector} from '../../Stores/Hooks';
import {selectHasTapLoadFailed} from '../../Stores/Tap/Selectors';
import type {ScreenProps} from '../Root/Routes';
import {OpenProjectGate} from '../Shared/OpenProjectGate';
import {TapLoadError} from '../TapPhotos/TapLoadError';
import {useTapDetails} from '../TapPhotos/useTapDetails';
import {PhotoGallery} from './PhotoGallery';

export function PhotoViewerScreen({navigation, route}: ScreenProps<'PhotoViewer'>) {
  const {t} = useTranslation();
  const {projectId, tapId, photoId} = route.params;
  const photos = useTapDetails(tapId)?.photos;
  const hasLoadFailed = useAppSelector(state => selectHasTapLoadFailed(state, tapId));

  return (
    <OpenProjectGate projectId={projectId} title={t('photos.title')}>
      {photos?.length ? (
        <PhotoGallery projectId={projectId} photos={photos} initialPhotoId={photoId} />
      ) : (
        <Screen header={<HeaderBar title={t('photos.title')} onBack={navigation.goBack} />}>
          <ScrollContent>
            <TapLoadError tapId={tapId} />
            {!photos && !hasLoadFailed && <LoadingState />}
            {photos && (
              <EmptyState icon="image-off-outline" title={t('photos.none')}>
                <Button label={t('common.close')} onPress={navigation.goBack} />
              </EmptyState>
            )}
          </ScrollContent>
        </Screen>
      )}
    </OpenProjectGate>
  );
}
