import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Icon} from '../../Components/Icon';
import {STATUS_APPEARANCE} from '../../Components/StatusBadge';
import {Colors, CommonStyles} from '../../Theme';
import {styles} from './RunWizardStyle';

type Props = {status: 'passed' | 'failed'; title: string; message: string};

export function VerdictBanner({status, title, message}: Props) {
  return (
    <View accessible role="alert" style={[styles.banner, {backgroundColor: Colors[status]}]}>
      <Icon name={STATUS_APPEARANCE[status].icon} size={48} color={Colors.onStrong} />
      <View style={CommonStyles.fill}>
        <AppText variant="heading" color={Colors.onStrong}>
          {title}
        </AppText>
        <AppText color={Colors.onStrong}>{message}</AppText>
      </View>
    </View>
  );
}
