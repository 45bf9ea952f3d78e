import {useEffect, useState} from 'react';

import failSoundUrl from '../../../android/app/src/main/res/raw/signal_fail.wav?url';
import passSoundUrl from '../../../android/app/src/main/res/raw/signal_pass.wav?url';
import startSoundUrl from '../../../android/app/src/main/res/raw/signal_start.wav?url';
import type {RunSignal} from '../../../App/Services/Phone';
import type {FakePhone} from '../../Fakes/FakePhone';

const SOUND_URLS: Record<RunSignal, string> = {
  start: startSoundUrl,
  pass: passSoundUrl,
  fail: failSoundUrl,
};
const VOLUME = 0.25;

/** Plays the phone's own sounds, and names the latest one for a muted browser. */
export function SignalMonitor({phone}: {phone: FakePhone}) {
  const [latestSignal, setLatestSignal] = useState<RunSignal | null>(null);

  useEffect(
    () =>
      phone.signals.subscribe(signal => {
        setLatestSignal(signal);
        const audio = Object.assign(new Audio(SOUND_URLS[signal]), {volume: VOLUME});
        audio.play().catch(error => console.warn(`signal ${signal} was not played`, error));
      }),
    [phone],
  );

  return (
    <p className="signal">
      Last sound and vibration
      <output data-signal={latestSignal}>{latestSignal ?? 'none'}</output>
    </p>
  );
}
