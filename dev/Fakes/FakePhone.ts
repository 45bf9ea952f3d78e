import type {Phone, RunSignal} from '../../App/Services/Phone';
import type {Unsubscribe} from '../../App/Services/Unsubscribe';
import packageJson from '../../package.json';
import {Emitter} from './Emitter';

export class FakePhone implements Phone {
  readonly appVersion = packageJson.version;
  readonly playedSignals: RunSignal[] = [];
  readonly signals = new Emitter<RunSignal>();
  isKeptAwake = false;
  isOnline = true;
  isForeground = true;
  openedSettingsCount = 0;

  private readonly foregroundChanges = new Emitter<boolean>();
  private readonly networkChanges = new Emitter<boolean>();

  constructor(private readonly languageCodes: string[] = ['en']) {}

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  async getDeviceName(): Promise<string> {
    return 'Simulated phone';
  }

  async openAppSettings(): Promise<void> {
    this.openedSettingsCount += 1;
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }

  playSignal(signal: RunSignal): void {
    this.playedSignals.push(signal);
    this.signals.emit(signal);
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundChanges.subscribe(listener);
  }

  subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.networkChanges.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.foregroundChanges.emit(isForeground);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.networkChanges.emit(isOnline);
  }
}
