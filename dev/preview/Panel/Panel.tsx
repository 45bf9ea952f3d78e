import {useState} from 'react';

import {PROBE_SCRIPTS, type ProbeScriptId} from '../../Probe/ProbeScripts';
import {DEFAULT_SCRIPT_ID} from '../../Probe/ScriptPlayer';
import testLogin from '../../testLogin.json';
import type {Preview} from '../createPreview';
import {SegmentedControl, SwitchList} from './Controls';
import {SignalMonitor} from './SignalMonitor';
import {BLUETOOTH_OPTIONS, PHONE_SWITCHES, PROBE_SWITCHES} from './Switches';

const SPEED_OPTIONS: [number, string][] = [
  [0, 'Pause'],
  [1, '1×'],
  [5, '5×'],
  [20, '20×'],
  [60, '60×'],
];

export function Panel({preview}: {preview: Preview}) {
  const {probeSimulation} = preview;
  const [scriptId, setScriptId] = useState(DEFAULT_SCRIPT_ID);

  function selectScript(selectedId: ProbeScriptId) {
    setScriptId(selectedId);
    probeSimulation.setScript(selectedId);
  }

  return (
    <>
      <header>
        <h1>Tap70 preview</h1>
        <p>This panel simulates the probe and the phone around the app.</p>
      </header>

      <section>
        <h2>Test login</h2>
        <dl>
          <dt>E-mail</dt>
          <dd>{testLogin.email}</dd>
          <dt>Password</dt>
          <dd>{testLogin.password}</dd>
        </dl>
      </section>

      <section>
        <h2>Probe</h2>
        <div className="field">
          <label htmlFor="script">Script</label>
          <select
            id="script"
            value={scriptId}
            onChange={event => selectScript(event.target.value as ProbeScriptId)}
          >
            {Object.entries(PROBE_SCRIPTS).map(([id, {label}]) => (
              <option key={id} value={id}>
                {label}
              </option>
            ))}
          </select>
          <p>{PROBE_SCRIPTS[scriptId].expectedResult}</p>
        </div>
        <SegmentedControl
          label="Run clock"
          options={SPEED_OPTIONS}
          defaultValue={1}
          onChange={probeSimulation.setSpeed}
        />
        <SwitchList switches={PROBE_SWITCHES} preview={preview} />
      </section>

      <section>
        <h2>Phone</h2>
        <SegmentedControl
          label="Bluetooth"
          options={BLUETOOTH_OPTIONS}
          defaultValue="ready"
          onChange={status => probeSimulation.probeClient.setStatus(status)}
        />
        <SwitchList switches={PHONE_SWITCHES} preview={preview} />
        <SignalMonitor phone={preview.phone} />
      </section>
    </>
  );
}
