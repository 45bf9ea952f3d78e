import {existsSync} from 'node:fs';

import {Platform, Vibration} from 'react-native';

import {playRunSignal} from '../../../../App/Services/Native/RunSignalPlayer';
import {FakeSound} from './Fakes/FakeSound';

jest.mock('react-native-sound', () => ({
  __esModule: true,
  default: jest.requireActual<{FakeSound: unknown}>('./Fakes/FakeSound').FakeSound,
}));

const SIGNALS = ['start', 'pass', 'fail'] as const;

beforeEach(() => {
  jest.useFakeTimers();
  FakeSound.instances = [];
});

describe.each([
  {platform: 'android', category: 'Alarm', soundDirectory: 'android/app/src/main/res/raw'},
  {platform: 'ios', category: 'Playback', soundDirectory: 'ios/Tap70/Sounds'},
] as const)('on $platform', ({platform, category, soundDirectory}) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it.each(SIGNALS)('plays the bundled sound of %s', signal => {
    playRunSignal(signal);
    jest.runAllTimers();

    expect(FakeSound.instances).toMatchObject([{fileName: `signal_${signal}.wav`, playCount: 1}]);
    expect(existsSync(`${soundDirectory}/signal_${signal}.wav`)).toBe(true);
  });

  it('uses an audio category that sounds in silent mode', () => {
    playRunSignal('pass');

    expect(FakeSound.instances).toMatchObject([{category}]);
  });

  it('vibrates differently for each signal', () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockReset();

    SIGNALS.forEach(signal => playRunSignal(signal));

    expect(new Set(vibrate.mock.calls.map(String)).size).toBe(SIGNALS.length);
  });
});

it('releases the player when the sound has ended', () => {
  playRunSignal('pass');
  jest.runAllTimers();

  expect(FakeSound.instances).toMatchObject([{isLoaded: false, playCount: 1}]);
});
