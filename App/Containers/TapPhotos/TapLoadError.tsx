import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {useAppSelector} from '../../Stores/Hooks';
import {TapActions} from '../../Stores/Tap/Actions';
import {selectHasTapLoadFailed} from '../../Stores/Tap/Selectors';

/** Renders nothing unless the tap's details failed to load. */
export function TapLoadError({tapId}: {tapId: string}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  if (!useAppSelector(state => selectHasTapLoadFailed(state, tapId))) {
    return null;
  }
  return (
    <Callout
      tone="negative"
      message={t('photos.loadFailed')}
      action={
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          onPress={() => dispatch(TapActions.open(tapId))}
        />
      }
    />
  );
}
