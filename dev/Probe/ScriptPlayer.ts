import type {RootState} from '../../App/Stores/RootState';
import type {WizardStep} from '../../App/Stores/Wizard/InitialState';
import {selectWizardStep} from '../../App/Stores/Wizard/Selectors';
import {getRoomTempC, PROBE_SCRIPTS, type ProbeScriptId, type ScriptStep} from './ProbeScripts';
import type {ScriptedProbeClient} from './ScriptedProbeClient';

export const READING_INTERVAL_MS = 1000;
export const DEFAULT_SCRIPT_ID: ProbeScriptId = 'warmUp';

export type ObservableStore = {getState(): RootState; subscribe(listener: () => void): unknown};

/** Plays a script from the moment the wizard leaves its checklist, and room temperature otherwise. */
export class ScriptPlayer {
  /** Null sends nothing, so that a test can emit its own readings. */
  private scriptId: ProbeScriptId | null = DEFAULT_SCRIPT_ID;
  private wizardStep: WizardStep | null = null;
  private second = 0;
  private isOutOfRange = false;

  constructor(private readonly probeClient: ScriptedProbeClient) {}

  /** The script begins anew, also in the middle of a run. */
  setScript(scriptId: ProbeScriptId | null): void {
    this.scriptId = scriptId;
    this.second = 0;
    this.setOutOfRange(false);
  }

  followWizard(store: ObservableStore): void {
    store.subscribe(() => {
      const wasWaterRunning = this.isWaterRunning();
      this.wizardStep = selectWizardStep(store.getState());
      if (this.isWaterRunning() && !wasWaterRunning) {
        this.second = 0;
      }
    });
  }

  playNextSecond(): void {
    if (this.scriptId === null) {
      return;
    }
    const second = this.second++;
    const step: ScriptStep = this.isWaterRunning()
      ? PROBE_SCRIPTS[this.scriptId].getStep(second)
      : getRoomTempC(second);
    this.setOutOfRange(step === 'outOfRange');
    if (typeof step === 'number') {
      this.probeClient.emitReading(step);
    }
  }

  // The water keeps running through the Result step, where the automatic retry waits for it.
  private isWaterRunning(): boolean {
    return ['waiting', 'logging', 'result'].includes(this.wizardStep ?? '');
  }

  private setOutOfRange(isOutOfRange: boolean): void {
    if (isOutOfRange === this.isOutOfRange) {
      return;
    }
    this.isOutOfRange = isOutOfRange;
    this.probeClient.isConnectFailing = isOutOfRange;
    if (isOutOfRange) {
      this.probeClient.dropConnection();
    }
  }
}
