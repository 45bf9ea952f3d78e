import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Callout} from '../../Components/Callout';
import {LOCATION_ICONS} from '../../Components/Icon';
import {ListRow} from '../../Components/ListRow';
import {findNode, formatPath} from '../../Models/LocationTree';
import {useAppSelector} from '../../Stores/Hooks';
import {selectLocationTree} from '../../Stores/OpenProject/Selectors';
import {Colors} from '../../Theme';
import {LocationPicker} from './LocationPicker';
import {styles} from './TapEditorScreenStyle';
import type {TapForm} from './useTapForm';

type Props = {
  control: TapForm['control'];
  isReadOnly: boolean;
  onChange: (locationId: string) => void;
};

export function LocationField({control, isReadOnly, onChange}: Props) {
  const {t} = useTranslation();
  const locationId = useController({control, name: 'locationId'}).field.value;
  const node = findNode(useAppSelector(selectLocationTree), locationId);
  const [isPicking, setIsPicking] = useState(false);
  const path = node ? formatPath(node.path) : t('locationPicker.title');

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong" color={Colors.textMuted} aria-hidden={!isReadOnly}>
        {t('tapEditor.location')}
      </AppText>
      <View style={[styles.box, isReadOnly && styles.readOnlyBox]}>
        <ListRow
          aria-label={`${t('tapEditor.location')}: ${path}`}
          icon={node ? LOCATION_ICONS[node.location.kind] : 'map-marker-question-outline'}
          title={node?.location.name ?? path}
          subtitle={node && formatPath(node.path.slice(0, -1))}
          onPress={isReadOnly ? undefined : () => setIsPicking(true)}
        />
      </View>
      {!node && <Callout tone="negative" message={t('tapEditor.locationMissing')} />}
      {isPicking && (
        <LocationPicker
          selectedId={locationId}
          onSelect={id => {
            setIsPicking(false);
            onChange(id);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
