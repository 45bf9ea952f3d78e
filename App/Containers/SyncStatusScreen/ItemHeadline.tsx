import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Icon, type IconName} from '../../Components/Icon';
import {Colors, CommonStyles} from '../../Theme';
import {styles} from './SyncStatusScreenStyle';

type Props = {
  icon: IconName;
  title: string;
  projectName: string | null;
  locationName: string | null;
  /** A trailing control. */
  children?: ReactNode;
};

export function ItemHeadline({icon, title, projectName, locationName, children}: Props) {
  const subtitle = [locationName, projectName].filter(Boolean).join(' · ');
  return (
    <View style={styles.headline}>
      <Icon name={icon} />
      <View style={CommonStyles.fill}>
        <AppText variant="rowStrong">{title}</AppText>
        {subtitle ? <AppText color={Colors.textMuted}>{subtitle}</AppText> : null}
      </View>
      {children}
    </View>
  );
}
