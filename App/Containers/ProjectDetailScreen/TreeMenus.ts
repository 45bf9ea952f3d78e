import type {TFunction} from 'i18next';

import {LOCATION_ICONS, TAP_ICONS} from '../../Components/Icon';
import type {MenuItem} from '../../Components/OverflowMenu';
import {countOpenTaps} from '../../Models/Completion';
import type {Location} from '../../Models/Records';
import {listChildKinds} from '../../Models/StructureChanges';
import type {LocationRowData} from '../../Models/TreeRows';
import type {TreeActions} from './useTreeActions';

/** What can be added under `parent`, which is not a room. Null is the project. */
export function buildAddMenu(
  t: TFunction,
  parent: Location | null,
  actions: TreeActions,
): MenuItem[] {
  const parentId = parent?.id ?? null;
  const items: MenuItem[] = listChildKinds(parent?.kind ?? null).map(kind => ({
    label: t(`structure.add.${kind}`),
    icon: LOCATION_ICONS[kind],
    onSelect: () => actions.editLocation({type: 'add', parentId, kind}),
  }));
  if (parent) {
    items.push({
      label: t('structure.add.tap'),
      icon: TAP_ICONS.washbasin,
      onSelect: () => actions.addTap(parent.id),
    });
  }
  items.push({
    label: t('addMany.title'),
    icon: 'plus-box-multiple-outline',
    onSelect: () => actions.addMany(parentId),
  });
  return items;
}

export function buildLocationMenu(
  t: TFunction,
  {location, counts}: LocationRowData,
  actions: TreeActions,
): MenuItem[] {
  const runItem: MenuItem = {
    label: t('structure.startRun'),
    icon: 'play',
    onSelect: () => actions.startRun(location.id),
  };
  const editItems: MenuItem[] = [
    {
      label: t('structure.rename'),
      icon: 'pencil-outline',
      onSelect: () => actions.editLocation({type: 'rename', locationId: location.id}),
    },
    {
      label: t('structure.duplicate'),
      icon: 'content-copy',
      onSelect: () => actions.editLocation({type: 'duplicate', locationId: location.id}),
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: () => actions.editLocation({type: 'delete', locationId: location.id}),
    },
  ];
  return countOpenTaps(counts) > 0 ? [runItem, ...editItems] : editItems;
}
