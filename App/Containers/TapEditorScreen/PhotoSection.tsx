import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {EqualWidthRow} from '../../Components/EqualWidthRow';
import {SectionLabel} from '../../Components/SectionLabel';
import {getRemainingPhotoCount, MAX_PHOTOS_PER_TAP} from '../../Models/TapPhoto';
import {useAppSelector} from '../../Stores/Hooks';
import {selectIsArchived} from '../../Stores/OpenProject/Selectors';
import type {TapReference} from '../../Stores/Tap/Actions';
import {Colors} from '../../Theme';
import {LibraryDeniedCallout} from '../Shared/LibraryDeniedCallout';
import {AddPhotoButton} from '../TapPhotos/AddPhotoButton';
import {PhotoStrip} from '../TapPhotos/PhotoStrip';
import {useLibraryImport} from '../TapPhotos/useLibraryImport';
import {useTapDetails} from '../TapPhotos/useTapDetails';
import {styles} from './TapEditorScreenStyle';

export function PhotoSection(tap: TapReference) {
  const {t} = useTranslation();
  const isArchived = useAppSelector(selectIsArchived);
  const photoCount = useTapDetails(tap.tapId)?.photos.length ?? 0;
  const {importPhotos, isImporting, isLibraryDenied} = useLibraryImport();
  const isFull = getRemainingPhotoCount(photoCount) === 0;

  return (
    <>
      <View style={styles.sectionHeading}>
        <SectionLabel text={t('photos.title')} />
        {!isArchived && (
          <AppText variant="caption" color={Colors.textMuted}>
            {t('photos.usage', {number: photoCount, max: MAX_PHOTOS_PER_TAP})}
          </AppText>
        )}
      </View>
      <PhotoStrip {...tap} />
      {isArchived && photoCount === 0 && (
        <AppText color={Colors.textMuted}>{t('photos.none')}</AppText>
      )}
      {!isArchived && isFull && (
        <AppText color={Colors.textMuted}>
          {t('photos.limitReached', {max: MAX_PHOTOS_PER_TAP})}
        </AppText>
      )}
      {!isArchived && !isFull && (
        <EqualWidthRow>
          <AddPhotoButton {...tap} />
          <Button
            label={t('photos.library')}
            variant="secondary"
            icon="image-multiple-outline"
            isBusy={isImporting}
            onPress={() => importPhotos(tap)}
          />
        </EqualWidthRow>
      )}
      {isLibraryDenied && <LibraryDeniedCallout />}
    </>
  );
}
