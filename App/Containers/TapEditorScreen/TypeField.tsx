import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Chip} from '../../Components/Chip';
import {TAP_ICONS} from '../../Components/Icon';
import {ListRow} from '../../Components/ListRow';
import {TAP_TYPES, type TapType} from '../../Models/Records';
import {Colors, CommonStyles} from '../../Theme';
import {styles} from './TapEditorScreenStyle';

type Props = {selectedType: TapType; isReadOnly: boolean; onChange: (type: TapType) => void};

export function TypeField({selectedType, isReadOnly, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong" color={Colors.textMuted} aria-hidden={!isReadOnly}>
        {t('tapEditor.type')}
      </AppText>
      {isReadOnly ? (
        <View style={[styles.box, styles.readOnlyBox]}>
          <ListRow icon={TAP_ICONS[selectedType]} title={t(`tapType.${selectedType}`)} />
        </View>
      ) : (
        <View role="radiogroup" aria-label={t('tapEditor.type')} style={CommonStyles.wrappingRow}>
          {TAP_TYPES.map(type => (
            <View key={type} style={styles.typeChip}>
              <Chip
                label={t(`tapType.${type}`)}
                icon={TAP_ICONS[type]}
                isSelected={type === selectedType}
                onPress={() => onChange(type)}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
