import {Colors} from '../Theme';
import {AppText} from './AppText';

export function SectionLabel({text}: {text: string}) {
  return (
    <AppText role="heading" variant="label" color={Colors.textMuted}>
      {text}
    </AppText>
  );
}
