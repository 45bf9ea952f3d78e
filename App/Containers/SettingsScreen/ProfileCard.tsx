import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import {RowCard} from '../../Components/Card';
import {Icon} from '../../Components/Icon';
import {ListRow} from '../../Components/ListRow';
import {useAppSelector} from '../../Stores/Hooks';
import {selectProfileDetails} from '../../Stores/Profile/Selectors';
import {Colors} from '../../Theme';

export function ProfileCard({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  const profile = useAppSelector(selectProfileDetails);
  const logoUri = profile?.logo?.uri;

  return (
    <RowCard>
      <ListRow
        icon="card-account-details-outline"
        title={profile?.displayName || t('settings.addName')}
        subtitle={profile?.company || t('settings.addCompany')}
        trailing={
          <>
            {logoUri ? (
              <Image aria-hidden source={{uri: logoUri}} resizeMode="contain" style={styles.logo} />
            ) : null}
            <Icon name="chevron-right" color={Colors.textMuted} />
          </>
        }
        onPress={onPress}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({logo: {width: 56, height: 44}});
