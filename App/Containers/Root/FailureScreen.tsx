import {useTranslation} from 'react-i18next';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import {ScrollContent} from '../../Components/ScrollContent';

type Props = {
  onRetry: () => void;
  /** The way out when the stored session itself is unreadable. */
  onSignInAgain?: () => void;
};

export function FailureScreen({onRetry, onSignInAgain}: Props) {
  const {t} = useTranslation();
  return (
    <Screen
      header={<HeaderBar title={t('signIn.appName')} />}
      footer={
        <>
          <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
          {onSignInAgain && (
            <Button label={t('signIn.again')} variant="secondary" onPress={onSignInAgain} />
          )}
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          tone="negative"
          icon="alert-circle-outline"
          title={t('appFailure.title')}
          message={t('appFailure.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
