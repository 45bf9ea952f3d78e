import {HeaderBar} from '../../Components/HeaderBar';
import {Screen} from '../../Components/Screen';
import type {ScreenProps} from '../Root/Routes';

export function ProjectEditorScreen({navigation, route}: ScreenProps<'ProjectEditor'>) {
  return (
    <Screen header={<HeaderBar title={route.name} onBack={navigation.goBack} />}>{null}</Screen>
  );
}
