import Svg, {Path} from 'react-native-svg';

import {Colors} from '../Theme';
import {APP_MARK_PATH} from './AppMarkShape';

/** The app's logo, for the header colour as background. It is decorative and has no label. */
export function AppMark({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={APP_MARK_PATH} fill={Colors.action} fillRule="evenodd" />
    </Svg>
  );
}
