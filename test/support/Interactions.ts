import {act, fireEvent, screen, within} from '@testing-library/react-native';

// Longer than the animations of dialogs and menus.
const ANIMATION_DURATION_MS = 300;

/** Runs the timers that are due, and the promises, sagas and renders that follow from them. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects of the renders above can start further sagas.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Queries inside the topmost dialog if one is open, since it covers the screen. */
export function getActiveLayer() {
  const dialog = screen.queryAllByTestId('dialog').at(-1);
  return dialog ? within(dialog) : screen;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(getActiveLayer().getByRole(role, {name}));
  await advanceTime(0);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(getActiveLayer().getByLabelText(label), text);
  await advanceTime(0);
}

export async function selectMenuItem(menuLabel: string | RegExp, itemLabel: string | RegExp) {
  await press(menuLabel);
  await press(itemLabel, 'menuitem');
  await advanceTime(ANIMATION_DURATION_MS);
}
