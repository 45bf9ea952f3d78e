import {systemClock} from '../../App/Services/Clock';
import type {Services} from '../../App/Services/Services';
import {FakePhone} from '../../dev/Fakes/FakePhone';
import {ScriptedProbeClient} from '../../dev/Probe/ScriptedProbeClient';
import {FakeCrashReporter} from './Fakes/FakeCrashReporter';
import {FakeImageProcessor, FakePhotoSource} from './Fakes/FakeMedia';
import {createUnreachableNetwork} from './Fakes/FakeNetwork';
import {FakePdfGenerator, FakeShareSheet} from './Fakes/FakePdf';
import {InMemoryFileStore} from './Fakes/InMemoryFileStore';
import {InMemorySessionStore, InMemorySettingsStorage} from './Fakes/InMemoryStorage';
import {createSqlDriver} from './TestDatabase';
import {TEST_SESSION} from './TestSession';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** A signed-in phone with real SQLite and no server in reach. Jest's fake timers drive its clocks. */
export async function createTestServices() {
  const fileStore = new InMemoryFileStore();
  return {
    ...createUnreachableNetwork(),
    clock: systemClock,
    crashReporter: new FakeCrashReporter(),
    fileStore,
    imageProcessor: new FakeImageProcessor(fileStore),
    pdfGenerator: new FakePdfGenerator(fileStore),
    phone: new FakePhone(),
    photoSource: new FakePhotoSource(),
    probeClient: new ScriptedProbeClient(systemClock),
    runClock: systemClock,
    sessionStore: new InMemorySessionStore(TEST_SESSION),
    settingsStorage: new InMemorySettingsStorage(),
    shareSheet: new FakeShareSheet(),
    sqlDriver: await createSqlDriver(),
  } satisfies Services;
}
