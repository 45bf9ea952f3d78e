import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {FormError} from '../../Components/FormError';
import {FormField} from '../../Components/FormField';
import {useFormatter} from '../../Localization/useFormatter';
import {resetRequestSchema} from '../../Models/Credentials';
import {useRequest} from '../../Stores/Hooks';
import {SessionActions} from '../../Stores/Session/Actions';
import {EMAIL_INPUT_PROPS, showAuthFailure} from '../SignInScreen/AuthForm';

type Props = {initialEmail: string; onSent: (email: string) => void};

export function CodeRequestForm({initialEmail, onSent}: Props) {
  const {t} = useTranslation();
  const {language} = useFormatter();
  const [requestResetCode, isPending] = useRequest(SessionActions.requestResetCode);
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: {email: initialEmail},
  });

  const submit = handleSubmit(async ({email}) => {
    const outcome = await requestResetCode({email, language});
    showAuthFailure(outcome, setError, {invalidEmail: 'email'});
    if (outcome.isOk && outcome.value === null) {
      onSent(email);
    }
  });

  return (
    <>
      <AppText variant="row">{t('passwordReset.introduction')}</AppText>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('credentials.email')}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <FormError control={control} />
      <Button label={t('passwordReset.sendCode')} isBusy={isPending} onPress={submit} />
    </>
  );
}
