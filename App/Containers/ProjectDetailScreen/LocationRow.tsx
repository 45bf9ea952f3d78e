import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {Icon, LOCATION_ICONS} from '../../Components/Icon';
import {IconButton} from '../../Components/IconButton';
import {LazyOverflowMenu, type LazyOverflowMenuHandle} from '../../Components/LazyOverflowMenu';
import type {LocationKind} from '../../Models/Records';
import type {LocationRowData} from '../../Models/TreeRows';
import {Colors, CommonStyles} from '../../Theme';
import {buildAddMenu, buildLocationMenu} from './TreeMenus';
import {CHEVRON_SIZE, getIndent, styles} from './TreeRowStyle';
import type {TreeActions} from './useTreeActions';

// A longer name takes the smaller font, so that a German compound fits a deep row unbroken.
const MAX_LARGE_NAME_LENGTH = 15;

export type TreeMode = 'edit' | 'reorder' | 'readOnly';

type Props = {row: LocationRowData; mode: TreeMode; actions: TreeActions};

export function LocationRow({row, mode, actions}: Props) {
  const {t} = useTranslation();
  const menuRef = useRef<LazyOverflowMenuHandle>(null);
  const {location, counts, isEmpty, isExpanded} = row;
  const {name} = location;
  const labelParts = [
    name,
    counts.total > 0
      ? `${counts.passed} ${t('projects.ofTapsPassed', {count: counts.total})}`
      : t('projects.noTaps'),
    counts.failed > 0 && t('projectDetail.statusCount.failed', {value: counts.failed}),
  ];

  return (
    <>
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-expanded={isEmpty ? undefined : isExpanded}
        onPress={() => actions.toggleLocation(location.id)}
        onLongPress={() => menuRef.current?.open()}
        style={({pressed}) => [
          styles.target,
          {paddingLeft: getIndent(row.depth) + (isEmpty ? CHEVRON_SIZE : 0)},
          mode === 'readOnly' && styles.trailingPadding,
          pressed && CommonStyles.pressed,
        ]}
      >
        {!isEmpty && (
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-right'}
            size={CHEVRON_SIZE}
            color={Colors.textMuted}
          />
        )}
        <LocationIcon kind={location.kind} hidesFailedTap={!isExpanded && counts.failed > 0} />
        <View style={styles.content}>
          <AppText
            variant={name.length > MAX_LARGE_NAME_LENGTH ? 'bodyStrong' : 'rowStrong'}
            numberOfLines={3}
            style={styles.name}
          >
            {name}
          </AppText>
          {counts.total > 0 && mode !== 'reorder' && (
            <AppText
              color={counts.passed === counts.total ? Colors.passed : Colors.textMuted}
            >{`${counts.passed}/${counts.total}`}</AppText>
          )}
        </View>
      </Pressable>
      {mode === 'edit' && (
        <>
          {location.kind === 'room' ? (
            <IconButton
              icon="plus"
              label={t('structure.addTapTo', {name})}
              onPress={() => actions.addTap(location.id)}
            />
          ) : (
            <LazyOverflowMenu
              icon="plus"
              label={t('structure.addTo', {name})}
              buildItems={() => buildAddMenu(t, location, actions)}
            />
          )}
          <LazyOverflowMenu
            ref={menuRef}
            label={t('projects.actionsFor', {name})}
            buildItems={() => buildLocationMenu(t, row, actions)}
          />
        </>
      )}
    </>
  );
}

/** The mark points to a failed tap that a collapsed location would otherwise hide. */
function LocationIcon({kind, hidesFailedTap}: {kind: LocationKind; hidesFailedTap: boolean}) {
  return (
    <View>
      <Icon name={LOCATION_ICONS[kind]} />
      {hidesFailedTap && (
        <View style={styles.failedMark}>
          <Icon name="close-circle" size={14} color={Colors.failed} />
        </View>
      )}
    </View>
  );
}
