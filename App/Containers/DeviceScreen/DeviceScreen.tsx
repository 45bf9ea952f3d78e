import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import type {ScreenProps} from '../Root/Routes';

export function DeviceScreen({navigation, route}: ScreenProps<'Device'>) {
  return (
    <Screen header={<HeaderBar title={route.name} onBack={navigation.goBack} />}>{null}</Screen>
  );
}
