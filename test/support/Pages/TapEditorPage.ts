import {selectRecord} from '../../../App/Database/SelectRecords';
import {loadTapPhotos} from '../../../App/Database/TapRepository';
import type {Tap} from '../../../App/Models/Records';
import type {SampleOptions} from '../../../dev/SampleData/SampleProject';
import {press, typeText} from '../Interactions';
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
