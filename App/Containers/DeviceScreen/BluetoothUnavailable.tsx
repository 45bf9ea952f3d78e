import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import type {IconName} from '../../Components/Icon';
import {MIN_NEARBY_DEVICES_API_LEVEL, type BluetoothStatus} from '../../Models/Probe';
import {PhoneActions} from '../../Stores/Phone/Actions';
import {ProbeActions} from '../../Stores/Probe/Actions';

type Props = {status: Exclude<BluetoothStatus, 'ready'>};

const ICONS: Record<Props['status'], IconName> = {
  poweredOff: 'bluetooth-off',
  permissionDenied: 'bluetooth-settings',
  permissionBlocked: 'shield-lock-outline',
  unsupported: 'cellphone-remove',
};

export function BluetoothUnavailable({status}: Props) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const startScan = () => dispatch(ProbeActions.startScan());
  const openSettings = () =>
    dispatch(
      status === 'poweredOff'
        ? ProbeActions.openSystemSettings('bluetooth')
        : PhoneActions.openAppSettings(),
    );

  return (
    <EmptyState
      tone="warning"
      icon={ICONS[status]}
      title={t(`device.bluetooth.${status}.title`)}
      message={t(`device.bluetooth.${status}.message`, {permission: getPermissionName(t)})}
    >
      {status === 'permissionDenied' && (
        <Button label={t('device.allowAccess')} onPress={startScan} />
      )}
      {status === 'unsupported' ? (
        <Button variant="secondary" label={t('common.tryAgain')} onPress={startScan} />
      ) : (
        <Button
          variant={status === 'permissionDenied' ? 'secondary' : 'primary'}
          label={t('common.openSettings')}
          onPress={openSettings}
        />
      )}
    </EmptyState>
  );
}

/** The name under which the system settings list the permission. */
function getPermissionName(t: TFunction): string {
  if (Platform.OS !== 'android') {
    return t('device.permission.bluetooth');
  }
  return Platform.Version >= MIN_NEARBY_DEVICES_API_LEVEL
    ? t('device.permission.nearbyDevices')
    : t('device.permission.location');
}
