import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import type {ScreenProps} from '../Root/Routes';

export function SignInScreen({navigation, route}: ScreenProps<'SignIn'>) {
  return (
    <Screen header={<HeaderBar title={route.name} onBack={navigation.goBack} />}>{null}</Screen>
  );
}
