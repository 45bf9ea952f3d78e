import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {useFormatter} from '../../Localization/useFormatter';
import {Colors} from '../../Theme';
import {styles} from './RunWizardStyle';

export function LiveTemperature({tempC}: {tempC: number | null}) {
  const {formatDecimal} = useFormatter();
  return (
    <View accessible style={styles.liveValue}>
      <AppText variant="valueLarge">{tempC === null ? '–' : formatDecimal(tempC)}</AppText>
      <AppText variant="title" color={Colors.textMuted}>
        °C
      </AppText>
    </View>
  );
}
