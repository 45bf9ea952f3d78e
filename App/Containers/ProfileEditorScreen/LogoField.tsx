import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Button} from '../../Components/Button';
import {Card} from '../../Components/Card';
import {EqualWidthRow} from '../../Components/EqualWidthRow';
import {Icon} from '../../Components/Icon';
import type {Logo, LogoChange} from '../../Models/ProfileForm';
import {useRequest} from '../../Stores/Hooks';
import {ProfileActions} from '../../Stores/Profile/Actions';
import {Colors} from '../../Theme';
import {LibraryDeniedCallout} from '../Shared/LibraryDeniedCallout';
import {styles} from './ProfileEditorScreenStyle';

type Props = {storedLogo: Logo | null; change: LogoChange; onChange: (change: LogoChange) => void};

export function LogoField({storedLogo, change, onChange}: Props) {
  const {t} = useTranslation();
  const [pickLogo] = useRequest(ProfileActions.pickLogo);
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const logo = applyLogoChange(storedLogo, change);

  async function chooseLogo() {
    const outcome = await pickLogo();
    setIsLibraryDenied(outcome.isOk && outcome.value.status === 'denied');
    if (outcome.isOk && outcome.value.status === 'picked') {
      onChange({type: 'replace', sourceUri: outcome.value.uri});
    }
  }

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong" color={Colors.textMuted}>
        {t('profileEditor.logo')}
      </AppText>
      <Card>
        {logo?.uri ? (
          <Image
            accessible
            aria-label={t('profileEditor.logo')}
            source={{uri: logo.uri}}
            resizeMode="contain"
            style={styles.logo}
          />
        ) : (
          <View style={styles.logoPlaceholder}>
            <Icon
              name={logo ? 'cloud-download-outline' : 'image-outline'}
              size={36}
              color={Colors.textMuted}
            />
            <AppText color={Colors.textMuted}>
              {t(logo ? 'photos.notDownloaded' : 'profileEditor.noLogo')}
            </AppText>
          </View>
        )}
        <EqualWidthRow>
          <Button
            label={t(logo ? 'profileEditor.replaceLogo' : 'profileEditor.chooseLogo')}
            variant="secondary"
            onPress={chooseLogo}
          />
          {logo && (
            <Button
              label={t('profileEditor.removeLogo')}
              variant="secondary"
              onPress={() => onChange({type: storedLogo ? 'remove' : 'keep'})}
            />
          )}
        </EqualWidthRow>
        {isLibraryDenied && <LibraryDeniedCallout />}
      </Card>
    </View>
  );
}

function applyLogoChange(storedLogo: Logo | null, change: LogoChange): Logo | null {
  switch (change.type) {
    case 'keep':
      return storedLogo;
    case 'remove':
      return null;
    case 'replace':
      return {uri: change.sourceUri};
  }
}
