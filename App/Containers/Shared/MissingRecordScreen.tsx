import {useNavigation} from '@react-navigation/native';

import {Button} from '../../Components/Button';
import {EmptyState} from '../../Components/EmptyState';
import {HeaderBar} from '../../Components/HeaderBar';
import type {IconName} from '../../Components/Icon';
import {Screen} from '../../Components/Screen';

type Props = {
  headerTitle: string;
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
};

/** Replaces a screen whose project, location or tap has been deleted. */
export function MissingRecordScreen({
  headerTitle,
  actionLabel,
  onAction,
  ...emptyStateProps
}: Props) {
  const navigation = useNavigation();
  return (
    <Screen header={<HeaderBar title={headerTitle} onBack={navigation.goBack} />}>
      <EmptyState {...emptyStateProps}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </Screen>
  );
}
