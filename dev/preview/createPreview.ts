import {createApp} from '../../App/App';
import {openUserDatabase} from '../../App/Database/UserDatabase';
import {writeRecords} from '../../App/Database/WriteRecords';
import type {RecordChange} from '../../App/Models/RecordChange';
import {createApiClient} from '../../App/Services/ApiClient';
import {systemClock} from '../../App/Services/Clock';
import {createLiveChannel} from '../../App/Services/LiveChannel';
import type {Services} from '../../App/Services/Services';
import {RecordActions} from '../../App/Stores/Records/Actions';
import {selectUserId} from '../../App/Stores/Session/Selectors';
import {connectOfflineSwitch} from '../Fakes/ConnectOfflineSwitch';
import {FakePhone} from '../Fakes/FakePhone';
import {withSampleData} from '../SampleData/withSampleData';
import {createProbeSimulation} from './ProbeSimulation';
import {BrowserCameraView} from './Services/BrowserCameraView';
import {BrowserFileStore} from './Services/BrowserFileStore';
import {createBrowserImageProcessor} from './Services/BrowserImageProcessor';
import {createBrowserMediaTransfer} from './Services/BrowserMediaTransfer';
import {browserPdfGenerator} from './Services/BrowserPdfGenerator';
import {BrowserPdfView} from './Services/BrowserPdfView';
import {BrowserPhotoSource} from './Services/BrowserPhotoSource';
import {createBrowserShareSheet} from './Services/BrowserShareSheet';
import {createBrowserSqlDriver} from './Services/BrowserSqlDriver';
import {browserSessionStore, browserSettingsStorage} from './Services/BrowserStorage';

/** The app and its stand-ins, for the panel, the end-to-end tests and the screenshots. */
export type Preview = Awaited<ReturnType<typeof createPreview>>;

declare global {
  interface Window {
    preview: Preview;
  }
}

export async function createPreview(apiUrl: string) {
  const phone = new FakePhone(navigator.languages.map(tag => tag.slice(0, 2)));
  phone.isOnline = !new URLSearchParams(location.search).has('offline');
  const apiClient = connectOfflineSwitch(createApiClient(apiUrl), phone);
  const probeSimulation = createProbeSimulation(phone);
  const photoSource = new BrowserPhotoSource();
  const [fileStore, sqlDriver] = await Promise.all([
    BrowserFileStore.load(),
    createBrowserSqlDriver(),
  ]);

  const services: Services = {
    apiClient,
    clock: systemClock,
    crashReporter: {
      setUserId: () => undefined,
      recordError: (source, error) => console.warn(`crash report from ${source}`, error),
    },
    fileStore,
    imageProcessor: createBrowserImageProcessor(fileStore),
    liveChannel: createLiveChannel(apiUrl),
    mediaTransfer: createBrowserMediaTransfer(apiClient, fileStore),
    pdfGenerator: browserPdfGenerator,
    phone,
    photoSource,
    probeClient: probeSimulation.probeClient,
    runClock: probeSimulation.runClock,
    sessionStore: browserSessionStore,
    settingsStorage: browserSettingsStorage,
    shareSheet: createBrowserShareSheet(fileStore),
    sqlDriver: withSampleData(sqlDriver, browserSessionStore),
  };
  const {App, store, navigationRef} = createApp(services, {
    CameraView: BrowserCameraView,
    PdfView: BrowserPdfView,
  });
  probeSimulation.followWizard(store);

  /** Writes into the signed-in user's database and refreshes the screens. */
  async function seedRecords(changes: RecordChange[]): Promise<void> {
    const userId = selectUserId(store.getState());
    if (userId === null) {
      throw new Error('seedRecords needs a signed-in user');
    }
    await writeRecords(await openUserDatabase(sqlDriver, systemClock, userId), null, changes);
    store.dispatch(RecordActions.pulled());
  }

  return {
    App,
    store,
    navigationRef,
    services,
    phone,
    probeSimulation,
    photoSource,
    fileStore,
    sqlDriver,
    seedRecords,
  };
}
