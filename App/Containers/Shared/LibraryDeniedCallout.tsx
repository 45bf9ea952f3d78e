import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {PhoneActions} from '../../Stores/Phone/Actions';

export function LibraryDeniedCallout() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <Callout
      tone="warning"
      icon="image-off-outline"
      message={t('photos.libraryDenied')}
      action={
        <Button
          label={t('common.openSettings')}
          variant="secondary"
          onPress={() => dispatch(PhoneActions.openAppSettings())}
        />
      }
    />
  );
}
