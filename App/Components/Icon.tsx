import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import type {LocationKind, TapType} from '../Models/Records';
import {Colors} from '../Theme';

export type IconName = MaterialDesignIconsIconName;

export const LOCATION_ICONS: Record<LocationKind, IconName> = {
  section: 'office-building-outline',
  floor: 'layers-outline',
  unit: 'home-outline',
  room: 'door',
};

export const TAP_ICONS: Record<TapType, IconName> = {
  washbasin: 'faucet',
  shower: 'shower-head',
  kitchenSink: 'countertop-outline',
  other: 'water-pump',
};

type Props = {name: IconName; size?: number; color?: string};

/** Decorative: the control or text beside it carries the label. */
export function Icon({name, size = 24, color = Colors.header}: Props) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
