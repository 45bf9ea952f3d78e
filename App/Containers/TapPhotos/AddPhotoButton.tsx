import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {getRemainingPhotoCount, MAX_PHOTOS_PER_TAP} from '../../Models/TapPhoto';
import {NoticeActions} from '../../Stores/Notice/Actions';
import type {TapReference} from '../../Stores/Tap/Actions';
import type {Navigation} from '../Root/Routes';
import {useTapDetails} from './useTapDetails';

/** Opens the Camera screen, which also offers the library. */
export function AddPhotoButton({projectId, tapId}: TapReference) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation<Navigation>();
  const photoCount = useTapDetails(tapId)?.photos.length ?? 0;

  function openCamera() {
    if (getRemainingPhotoCount(photoCount) > 0) {
      navigation.navigate('Camera', {projectId, tapId});
    } else {
      const values = {max: MAX_PHOTOS_PER_TAP};
      dispatch(NoticeActions.show({tone: 'neutral', messageKey: 'photos.limitReached', values}));
    }
  }

  return (
    <Button
      label={t('photos.add')}
      variant="secondary"
      icon="camera-outline"
      onPress={openCamera}
    />
  );
}
