import type {Storage} from 'redux-persist';

import type {ApiClient} from './ApiClient';
import type {Clock} from './Clock';
import type {CrashReporter} from './CrashReporter';
import type {FileStore} from './FileStore';
import type {ImageProcessor} from './ImageProcessor';
import type {LiveChannel} from './LiveChannel';
import type {MediaTransfer} from './MediaTransfer';
import type {PdfGenerator} from './PdfGenerator';
import type {Phone} from './Phone';
import type {PhotoSource} from './PhotoSource';
import type {ProbeClient} from './ProbeClient';
import type {SessionStore} from './SessionStore';
import type {ShareSheet} from './ShareSheet';
import type {SqlDriver} from './SqlDatabase';

/** Everything outside the app's own logic. An entry point hands it to `createApp`. */
export type Services = {
  apiClient: ApiClient;
  /** Dates records and sync. */
  clock: Clock;
  crashReporter: CrashReporter;
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  liveChannel: LiveChannel;
  mediaTransfer: MediaTransfer;
  pdfGenerator: PdfGenerator;
  phone: Phone;
  photoSource: PhotoSource;
  probeClient: ProbeClient;
  /** Times runs. It is the clock with which `probeClient` stamps its readings. */
  runClock: Clock;
  sessionStore: SessionStore;
  settingsStorage: Storage;
  shareSheet: ShareSheet;
  sqlDriver: SqlDriver;
};
