import {Platform, Vibration} from 'react-native';
import Sound from 'react-native-sound';

import type {RunSignal} from '../Phone';

// One, two and three pulses. Android alternates pause and pulse durations in ms. On iOS a pulse
// always lasts 400 ms, and each value is the delay from the start of one to the start of the next.
const VIBRATION_PATTERNS: Record<RunSignal, {android: number[]; ios: number[]}> = {
  start: {android: [0, 300], ios: [0]},
  pass: {android: [0, 200, 150, 200], ios: [0, 600]},
  fail: {android: [0, 700, 200, 700, 200, 700], ios: [0, 600, 600]},
};

export function playRunSignal(signal: RunSignal): void {
  const isAndroid = Platform.OS === 'android';
  Vibration.vibrate(VIBRATION_PATTERNS[signal][isAndroid ? 'android' : 'ios']);

  // Both categories sound in silent mode. `true` lets other apps' audio continue.
  Sound.setCategory(isAndroid ? 'Alarm' : 'Playback', true);
  // A player is released after use: on iOS the library replays a loaded one when a phone call ends.
  const sound = new Sound(`signal_${signal}.wav`, Sound.MAIN_BUNDLE, () => {
    sound.play(() => sound.release());
  });
}
