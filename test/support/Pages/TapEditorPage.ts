import {act} from '@testing-library/react-native';

import {selectRecord} from '../../../App/Database/SelectRecords';
import {loadTapPhotos} from '../../../App/Database/TapRepository';
import {writeRecords} from '../../../App/Database/WriteRecords';
import type {RecordChange} from '../../../App/Models/RecordChange';
import type {Tap} from '../../../App/Models/Records';
import {RecordActions} from '../../../App/Stores/Records/Actions';
import type {SampleOptions} from '../../../dev/SampleData/SampleProject';
import {advanceTime, press, typeText} from '../Interactions';
import {createTestDevice, startApp, type TestApp} from '../TestApp';
import {seedProject} from '../TestDatabase';

/** Starts the app with a sample project and opens its first tap. */
export async function openTapEditor(options?: SampleOptions) {
  const device = await createTestDevice();
  const sample = await seedProject(device.database, options);
  const tap = sample.taps[0] as Tap;
  const app = await startApp(device);
  await app.navigateTo('TapEditor', {projectId: tap.projectId, tapId: tap.id});
  return {
    app,
    sample,
    tap,
    loadTap: () => selectRecord(device.database, 'tap', tap.id),
    loadPhotos: () => loadTapPhotos(device.database, tap.id),
  };
}

/** Changes the database behind the screens, as a sync does. */
export async function applyPulledChanges(app: TestApp, changes: RecordChange[]) {
  await writeRecords(app.database, null, changes);
  act(() => {
    app.store.dispatch(RecordActions.pulled());
  });
  await advanceTime(0);
}

export const tapEditorPage = {
  selectType: (typeName: string) => press(typeName, 'radio'),
  openLocationPicker: () => press(/^Location: /),

  async selectLocation(name: string) {
    await tapEditorPage.openLocationPicker();
    await typeText('Search locations', name);
    await press(new RegExp(`${name}$`), 'radio');
  },

  async takePhoto() {
    await press('Photo');
    await press('Take photo');
    await press('Use photo');
  },

  /** Picks one file for each of `contents`. */
  async pickPhotos({services}: TestApp, contents: string[], buttonLabel = 'Library') {
    const uris = contents.map(content => services.fileStore.createTemporaryFile(content));
    services.photoSource.nextPick = {status: 'picked', uris};
    await press(buttonLabel);
  },
};
