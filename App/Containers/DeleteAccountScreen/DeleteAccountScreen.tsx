import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import type {ScreenProps} from '../Root/Routes';

export function DeleteAccountScreen({navigation, route}: ScreenProps<'DeleteAccount'>) {
  return (
    <Screen header={<HeaderBar title={route.name} onBack={navigation.goBack} />}>{null}</Screen>
  );
}
