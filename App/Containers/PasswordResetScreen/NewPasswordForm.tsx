import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {FormError} from '../../Components/FormError';
import {FormField} from '../../Components/FormField';
import {PasswordField} from '../../Components/PasswordField';
import {resetConfirmationSchema} from '../../Models/Credentials';
import {useRequest} from '../../Stores/Hooks';
import {SessionActions} from '../../Stores/Session/Actions';
import {showAuthFailure} from '../SignInScreen/AuthForm';

type Props = {email: string; onRequestNewCode: () => void};

export function NewPasswordForm({email, onRequestNewCode}: Props) {
  const {t} = useTranslation();
  const [resetPassword, isPending] = useRequest(SessionActions.resetPassword);
  const {control, handleSubmit, setError, setFocus} = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: {code: '', password: ''},
  });

  const submit = handleSubmit(async values => {
    showAuthFailure(await resetPassword({email, ...values}), setError, {wrongCode: 'code'});
  });

  return (
    <>
      <Callout
        tone="positive"
        icon="email-check-outline"
        title={t('passwordReset.sentTitle')}
        message={t('passwordReset.sentMessage', {email})}
      />
      <FormField
        control={control}
        name="code"
        label={t('passwordReset.code')}
        hint={t('passwordReset.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('passwordReset.newPassword')}
        isNew
        onSubmit={submit}
      />
      <FormError control={control} />
      <Button label={t('passwordReset.submit')} isBusy={isPending} onPress={submit} />
      <Button label={t('passwordReset.requestNewCode')} variant="text" onPress={onRequestNewCode} />
    </>
  );
}
