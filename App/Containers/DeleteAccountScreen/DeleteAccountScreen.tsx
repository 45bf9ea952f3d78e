import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {useConfirm} from '../../Components/ConfirmProvider';
import {FormError} from '../../Components/FormError';
import {FormScrollContent} from '../../Components/FormScrollContent';
import {HeaderBar} from '../../Components/HeaderBar';
import {PasswordField} from '../../Components/PasswordField';
import {Screen} from '../../Components/Screen';
import {accountDeletionSchema} from '../../Models/Credentials';
import {useAppSelector, useRequest} from '../../Stores/Hooks';
import {SessionActions} from '../../Stores/Session/Actions';
import {selectEmail} from '../../Stores/Session/Selectors';
import type {ScreenProps} from '../Root/Routes';
import {showAuthFailure} from '../SignInScreen/AuthForm';

export function DeleteAccountScreen({navigation}: ScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const email = useAppSelector(selectEmail);
  const [deleteAccount, isPending] = useRequest(SessionActions.deleteAccount);
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: {password: ''},
  });

  const submit = handleSubmit(async values => {
    // A password manager fills the field with one touch, so the password alone is no confirmation.
    const isConfirmed = await confirm({
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage'),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      showAuthFailure(await deleteAccount(values), setError, {wrongPassword: 'password'});
    }
  });

  return (
    <Screen
      header={<HeaderBar title={t('deleteAccount.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('deleteAccount.title')}
          variant="destructive"
          isBusy={isPending}
          onPress={submit}
        />
      }
    >
      <FormScrollContent>
        <Callout
          tone="warning"
          title={t('deleteAccount.warningTitle')}
          message={t('deleteAccount.warning', {email})}
        />
        <AppText variant="row">{t('deleteAccount.advice')}</AppText>
        <PasswordField control={control} name="password" label={t('credentials.password')} />
        <FormError control={control} />
      </FormScrollContent>
    </Screen>
  );
}
