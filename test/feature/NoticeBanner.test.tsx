import {act, screen} from '@testing-library/react-native';

import {NoticeActions} from '../../App/Stores/Notice/Actions';
import {createTestDevice, startApp} from '../support/TestApp';

it.each([
  ['positive', 'none'],
  ['negative', 'box-none'],
] as const)('shows a %s notice with pointerEvents %s', async (tone, pointerEvents) => {
  const {store} = await startApp(await createTestDevice());

  act(() => void store.dispatch(NoticeActions.show({tone, messageKey: 'common.done'})));

  expect(screen.getByTestId('notice-layer')).toHaveStyle({pointerEvents});
});
