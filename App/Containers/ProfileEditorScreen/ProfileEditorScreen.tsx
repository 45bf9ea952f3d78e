import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import {LoadingState} from '../../Components/LoadingState';
import {Screen} from '../../Components/Screen';
import {useAppSelector} from '../../Stores/Hooks';
import {ProfileActions} from '../../Stores/Profile/Actions';
import {selectHasProfileLoadFailed, selectProfileDetails} from '../../Stores/Profile/Selectors';
import type {ScreenProps} from '../Root/Routes';
import {ProfileForm} from './ProfileForm';

export function ProfileEditorScreen({navigation}: ScreenProps<'ProfileEditor'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const profile = useAppSelector(selectProfileDetails);
  const hasLoadFailed = useAppSelector(selectHasProfileLoadFailed);

  if (profile) {
    return <ProfileForm profile={profile} />;
  }
  return (
    <Screen header={<HeaderBar title={t('profileEditor.title')} onBack={navigation.goBack} />}>
      {hasLoadFailed ? (
        <EmptyState
          tone="negative"
          icon="database-alert-outline"
          title={t('profileEditor.loadFailed')}
        >
          <Button label={t('common.tryAgain')} onPress={() => dispatch(ProfileActions.load())} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
