import {Bar} from 'react-native-progress';

import {Colors} from '../Theme';

type Props = {
  /** From 0 to 1; omit it while the total is unknown. */
  progress?: number;
  label: string;
  color?: string;
  height?: number;
};

export function ProgressBar({progress, label, color = Colors.header, height = 8}: Props) {
  return (
    <Bar
      role="progressbar"
      aria-label={label}
      progress={progress}
      indeterminate={progress === undefined}
      animated={progress === undefined}
      width={null}
      height={height}
      borderRadius={height / 2}
      borderWidth={0}
      color={color}
      unfilledColor={Colors.pendingSurface}
    />
  );
}
