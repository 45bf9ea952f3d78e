import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../Components/IconButton';
import type {TreeRowData} from '../../Models/TreeRows';
import {LocationRow, type TreeMode} from './LocationRow';
import {TapRow} from './TapRow';
import {styles} from './TreeRowStyle';
import type {TreeActions} from './useTreeActions';

type Props = {
  row: TreeRowData;
  mode: TreeMode;
  isFirst: boolean;
  isLast: boolean;
  actions: TreeActions;
};

// A reload replaces every record object, so the props are compared by value.
export const TreeRow = memo(function TreeRow({row, mode, isFirst, isLast, actions}: Props) {
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {row.entity === 'location' ? (
        <LocationRow row={row} mode={mode} actions={actions} />
      ) : (
        <TapRow row={row} isCompact={mode === 'reorder'} onOpen={actions.openTap} />
      )}
      {mode === 'reorder' && <MoveButtons row={row} actions={actions} />}
    </View>
  );
}, isEqual);

function MoveButtons({row, actions}: Pick<Props, 'row' | 'actions'>) {
  const {t} = useTranslation();
  const {entity, id} = row;
  const name = row.entity === 'location' ? row.location.name : row.tap.label;
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t('structure.moveUp', {name})}
        isDisabled={row.isFirstSibling}
        onPress={() => actions.moveRow({entity, id, offset: -1})}
      />
      <IconButton
        icon="arrow-down"
        label={t('structure.moveDown', {name})}
        isDisabled={row.isLastSibling}
        onPress={() => actions.moveRow({entity, id, offset: 1})}
      />
    </>
  );
}
