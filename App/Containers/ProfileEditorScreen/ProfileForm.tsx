import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {FormError} from '../../Components/FormError';
import {FormField} from '../../Components/FormField';
import {FormScrollContent} from '../../Components/FormScrollContent';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import {profileFormSchema, type LogoChange, type ProfileDetails} from '../../Models/ProfileForm';
import {useRequest} from '../../Stores/Hooks';
import {ProfileActions} from '../../Stores/Profile/Actions';
import {useDiscardGuard} from '../Shared/useDiscardGuard';
import {LogoField} from './LogoField';

export function ProfileForm({profile: {logo, ...storedValues}}: {profile: ProfileDetails}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [saveProfile, isSaving] = useRequest(ProfileActions.save);
  const [logoChange, setLogoChange] = useState<LogoChange>({type: 'keep'});
  const {control, handleSubmit, setError, clearErrors, setFocus, formState} = useForm({
    resolver: zodResolver(profileFormSchema),
    // An unedited field follows a sync.
    values: storedValues,
    resetOptions: {keepDirtyValues: true},
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || logoChange.type !== 'keep');

  const submit = handleSubmit(async values => {
    const outcome = await saveProfile({values, logoChange});
    if (!outcome.isOk) {
      return;
    }
    if (outcome.value === 'logoUnreadable') {
      setError('root', {message: 'profileEditor.logoUnreadable'});
      return;
    }
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={<HeaderBar title={t('profileEditor.title')} onBack={navigation.goBack} />}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={submit} />}
    >
      <FormScrollContent>
        <FormField
          control={control}
          name="displayName"
          label={t('profileEditor.displayName')}
          hint={t('profileEditor.displayNameHint')}
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('company')}
        />
        <FormField
          control={control}
          name="company"
          label={t('profileEditor.company')}
          autoCapitalize="words"
          textContentType="organizationName"
          returnKeyType="done"
        />
        <FormError control={control} />
        <LogoField
          storedLogo={logo}
          change={logoChange}
          onChange={change => {
            clearErrors('root');
            setLogoChange(change);
          }}
        />
      </FormScrollContent>
    </Screen>
  );
}
