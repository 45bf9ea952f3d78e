import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FormScrollContent} from '../../Components/FormScrollContent';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import type {ScreenProps} from '../Root/Routes';
import {CodeRequestForm} from './CodeRequestForm';
import {NewPasswordForm} from './NewPasswordForm';

export function PasswordResetScreen({navigation, route}: ScreenProps<'PasswordReset'>) {
  const {t} = useTranslation();
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <Screen header={<HeaderBar title={t('passwordReset.title')} onBack={navigation.goBack} />}>
      <FormScrollContent>
        {isCodeSent ? (
          <NewPasswordForm email={email} onRequestNewCode={() => setIsCodeSent(false)} />
        ) : (
          <CodeRequestForm
            initialEmail={email}
            onSent={recipient => {
              setEmail(recipient);
              setIsCodeSent(true);
            }}
          />
        )}
      </FormScrollContent>
    </Screen>
  );
}
