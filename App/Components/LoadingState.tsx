import {StyleSheet, View} from 'react-native';

import {Colors, Spacing} from '../Theme';
import {AppText} from './AppText';
import {Spinner} from './Spinner';

export function LoadingState({message}: {message?: string}) {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
      {message ? (
        <AppText color={Colors.textMuted} isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.md,
    padding: Spacing.xl,
  },
});
