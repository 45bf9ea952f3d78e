import {useTranslation} from 'react-i18next';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Callout} from '../../Components/Callout';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import {ScrollContent} from '../../Components/ScrollContent';
import {SectionLabel} from '../../Components/SectionLabel';
import {useAppSelector} from '../../Stores/Hooks';
import {selectAppVersion} from '../../Stores/Phone/Selectors';
import {selectIsSessionExpired} from '../../Stores/Session/Selectors';
import {Colors} from '../../Theme';
import type {ScreenProps} from '../Root/Routes';
import {SyncSummary} from '../SyncStatusScreen/SyncSummary';
import {AccountCard} from './AccountCard';
import {LanguageCard} from './LanguageCard';
import {ProfileCard} from './ProfileCard';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const isExpired = useAppSelector(selectIsSessionExpired);
  const version = useAppSelector(selectAppVersion);

  return (
    <Screen header={<HeaderBar title={t('settings.title')} onBack={navigation.goBack} />}>
      <ScrollContent>
        {isExpired && (
          <Callout
            tone="warning"
            icon="lock-clock"
            message={t('signIn.expired')}
            action={
              <Button label={t('signIn.again')} onPress={() => navigation.navigate('SignIn')} />
            }
          />
        )}
        <SectionLabel text={t('settings.profileSection')} />
        <ProfileCard onPress={() => navigation.navigate('ProfileEditor')} />
        <SectionLabel text={t('settings.syncSection')} />
        <SyncSummary />
        <SectionLabel text={t('settings.language')} />
        <LanguageCard />
        <SectionLabel text={t('settings.accountSection')} />
        <AccountCard onDelete={() => navigation.navigate('DeleteAccount')} />
        <AppText variant="caption" color={Colors.textMuted} isCentered>
          {t('settings.version', {version})}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
