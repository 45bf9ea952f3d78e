import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {FormError} from '../../Components/FormError';
import {FormField} from '../../Components/FormField';
import {FormScrollContent} from '../../Components/FormScrollContent';
import {HeaderBar} from '../../Components/HeaderBar';
import {PasswordField} from '../../Components/PasswordField';
import {Screen} from '../../Components/Screen';
import {registrationSchema, signInSchema} from '../../Models/Credentials';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {SessionActions} from '../../Stores/Session/Actions';
import {selectEmail, selectIsSessionExpired} from '../../Stores/Session/Selectors';
import type {ScreenProps} from '../Root/Routes';
import {EMAIL_INPUT_PROPS, showAuthFailure} from './AuthForm';
import {BrandHeader} from './BrandHeader';
import {styles} from './SignInScreenStyle';

/** The first screen when signed out, or on top of the user's screens when the session expired. */
export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  // Read once, so that the screen does not change its layout while it slides out.
  const [isRenewal] = useState(useAppSelector(selectIsSessionExpired));
  const [isCreating, setIsCreating] = useState(false);
  const [authenticate, isPending] = useRequest(
    isCreating ? SessionActions.register : SessionActions.signIn,
  );
  const {control, handleSubmit, getValues, setError, clearErrors, setFocus} = useForm({
    resolver: zodResolver(isCreating ? registrationSchema : signInSchema),
    defaultValues: {email: useAppSelector(selectEmail), password: ''},
  });

  const submit = handleSubmit(async credentials => {
    const outcome = await authenticate(credentials);
    showAuthFailure(outcome, setError, {emailTaken: 'email', invalidEmail: 'email'});
  });

  function switchMode() {
    clearErrors();
    setIsCreating(!isCreating);
  }

  return (
    <Screen
      header={
        isRenewal ? (
          <HeaderBar title={t('signIn.again')} backIcon="close" onBack={navigation.goBack} />
        ) : (
          <BrandHeader />
        )
      }
    >
      <FormScrollContent>
        <View style={styles.form}>
          {isRenewal ? (
            <Callout tone="warning" icon="lock-clock" message={t('signIn.expired')} />
          ) : (
            <AppText role="heading" variant="title">
              {t(isCreating ? 'signIn.createTitle' : 'signIn.title')}
            </AppText>
          )}
          <FormField
            {...EMAIL_INPUT_PROPS}
            control={control}
            name="email"
            label={t('credentials.email')}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('password')}
          />
          <PasswordField
            control={control}
            name="password"
            label={t('credentials.password')}
            isNew={isCreating}
            onSubmit={submit}
          />
          <FormError control={control} />
          <Button
            label={t(isCreating ? 'signIn.create' : 'signIn.submit')}
            isBusy={isPending}
            onPress={submit}
            style={styles.submit}
          />
          {!isCreating && (
            <Button
              label={t('signIn.forgotPassword')}
              variant="text"
              onPress={() => navigation.navigate('PasswordReset', {email: getValues('email')})}
            />
          )}
          <View style={styles.alternative}>
            {isRenewal ? (
              <Button label={t('signIn.later')} variant="secondary" onPress={navigation.goBack} />
            ) : (
              <Button
                label={t(isCreating ? 'signIn.switchToSignIn' : 'signIn.switchToCreate')}
                variant="secondary"
                isDisabled={isPending}
                onPress={switchMode}
              />
            )}
          </View>
        </View>
      </FormScrollContent>
    </Screen>
  );
}
