import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../Components/Button';
import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import {ScrollContent} from '../../Components/ScrollContent';
import {useAppSelector} from '../../Stores/Hooks';
import {ProbeActions} from '../../Stores/Probe/Actions';
import {
  selectBluetoothStatus,
  selectConnectingProbe,
  selectCurrentProbe,
  selectIsReconnecting,
} from '../../Stores/Probe/Selectors';
import type {ScreenProps} from '../Root/Routes';
import {BluetoothUnavailable} from './BluetoothUnavailable';
import {NearbyProbes} from './NearbyProbes';
import {ProbeCard} from './ProbeCard';
import {ProbeWarnings} from './ProbeWarnings';

export function DeviceScreen({navigation}: ScreenProps<'Device'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useAppSelector(selectBluetoothStatus) ?? 'ready';
  const currentProbe = useAppSelector(selectCurrentProbe);

  useFocusEffect(
    useCallback(() => {
      dispatch(ProbeActions.startScan());
      return () => dispatch(ProbeActions.stopScan());
    }, [dispatch]),
  );

  return (
    <Screen
      header={<HeaderBar title={t('device.title')} onBack={navigation.goBack} />}
      footer={status === 'ready' && currentProbe && <DisconnectButton />}
    >
      <ScrollContent>
        {status === 'ready' ? (
          <>
            {currentProbe && <ProbeCard name={currentProbe.name} />}
            <ProbeWarnings />
            <NearbyProbes hasCurrentProbe={currentProbe !== null} />
          </>
        ) : (
          <BluetoothUnavailable status={status} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function DisconnectButton() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isConnecting = useAppSelector(selectConnectingProbe) !== null;
  const isReconnecting = useAppSelector(selectIsReconnecting);
  const connectedLabel = isReconnecting ? t('device.forget') : t('device.disconnect');

  function disconnectProbe() {
    dispatch(ProbeActions.disconnect());
    // A probe does not advertise while it is connected, so the last scan may have missed it.
    dispatch(ProbeActions.startScan());
  }

  return (
    <Button
      variant="secondary"
      label={isConnecting ? t('common.cancel') : connectedLabel}
      onPress={disconnectProbe}
    />
  );
}
