import {act, fireEvent, screen} from '@testing-library/react-native';

import {getThumbnailPath} from '../../App/Models/MediaPaths';
import {createInsert, createUpdate} from '../../App/Models/RecordChange';
import {DAMAGED_IMAGE} from '../support/Fakes/FakeMedia';
import {advanceTime, press, typeText} from '../support/Interactions';
import {openTapEditor, tapEditorPage} from '../support/Pages/TapEditorPage';
import {passTap, startOnChecklist} from '../support/Pages/WizardPage';
import {applyPulledChanges} from '../support/PulledChanges';
import {startApp, TEST_NOW_MS, type TestApp} from '../support/TestApp';
import {TEST_SESSION} from '../support/TestSession';

function createContents(count: number) {
  return Array.from({length: count}, (_, index) => `image ${index}`);
}

function getImageUris() {
  const images = screen.getAllByTestId('photo-image', {includeHiddenElements: true});
  return images.map(image => image.props.source.uri);
}

describe('the camera', () => {
  it('stores a photo that waits for its upload, and returns to the tap', async () => {
    const {loadPhotos} = await openTapEditor();

    await tapEditorPage.takePhoto();

    const [photo] = await loadPhotos();
    expect(photo).toMatchObject({
      localUri: `users/${TEST_SESSION.userId}/photos/${photo?.id}.jpg`,
      remoteKey: null,
      uploadState: 'pending',
    });
    expect(screen.getByRole('button', {name: 'Photo 1 of 1'})).toBeOnTheScreen();
  });

  it('downscales the photo and its thumbnail', async () => {
    const {app, loadPhotos} = await openTapEditor();

    await tapEditorPage.takePhoto();

    const path = (await loadPhotos())[0]?.localUri as string;
    expect(Object.fromEntries(app.services.imageProcessor.optionsByPath)).toEqual({
      [path]: {maxSidePx: 1600, format: 'jpeg', quality: 0.8},
      [getThumbnailPath(path)]: {maxSidePx: 320, format: 'jpeg', quality: 0.6},
    });
  });

  it('stores nothing for a retake', async () => {
    const {loadPhotos} = await openTapEditor();
    await press('Photo');
    await press('Take photo');

    await press('Retake');

    expect(await loadPhotos()).toEqual([]);
    expect(screen.getByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await openTapEditor();
    await press('Photo');

    await press('Turn torch on');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });

  it('offers the library when the camera fails', async () => {
    await openTapEditor();
    await press('Photo');

    fireEvent(screen.getByTestId('camera'), 'error', new Error('camera in use'));

    expect(screen.getByText('The camera is not available')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Choose from library'})).toBeOnTheScreen();
  });

  it('keeps the picture for a retry when the write fails', async () => {
    const {app} = await openTapEditor();
    app.services.sqlDriver.isStorageFull = true;

    await tapEditorPage.takePhoto();

    expect(screen.getByRole('button', {name: 'Use photo'})).toBeEnabled();
  });

  it('leaves no file when the write fails', async () => {
    const {app} = await openTapEditor();
    app.services.sqlDriver.isStorageFull = true;

    await tapEditorPage.takePhoto();

    expect(app.services.fileStore.files.size).toBe(0);
  });
});

describe('a denied permission', () => {
  async function openDeniedCamera(app: TestApp) {
    app.services.photoSource.cameraPermission = 'blocked';
    await press('Photo');
  }

  it('is explained with a button that opens the settings', async () => {
    const {app} = await openTapEditor();
    await openDeniedCamera(app);

    await press('Open settings');

    expect(screen.getByText('No access to the camera')).toBeOnTheScreen();
    expect(app.services.phone.openedSettingsCount).toBe(1);
  });

  it('is checked again on return from the settings', async () => {
    const {app} = await openTapEditor();
    await openDeniedCamera(app);
    await press('Open settings');
    act(() => app.services.phone.setForeground(false));
    app.services.photoSource.cameraPermission = 'granted';

    act(() => app.services.phone.setForeground(true));
    await advanceTime(0);

    expect(screen.getByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
  });

  it('keeps notes working', async () => {
    const {app, loadTap} = await openTapEditor();
    await typeText('Notes', 'Mixer is stiff');
    await openDeniedCamera(app);
    await press('Close');

    await press('Save');

    expect((await loadTap())?.notes).toBe('Mixer is stiff');
  });

  it('is explained for the library too', async () => {
    const {app} = await openTapEditor();
    app.services.photoSource.nextPick = {status: 'denied'};

    await press('Library');

    expect(screen.getByText(/not allowed to open your photo library/)).toBeOnTheScreen();
  });
});

describe('the library', () => {
  it('keeps the readable pictures in order and reports the damaged one', async () => {
    const {app, loadPhotos} = await openTapEditor();

    await tapEditorPage.pickPhotos(app, ['first', DAMAGED_IMAGE, 'third']);

    const {files} = app.services.fileStore;
    const contents = (await loadPhotos()).map(photo => String(files.get(photo.localUri ?? '')));
    expect(contents).toEqual(['first', 'third']);
    expect(app.store.getState().notice.latest).toMatchObject({
      messageKey: 'photos.unreadable',
      values: {count: 1},
    });
  });

  it('takes no more than 10 photos for a tap', async () => {
    const {app, loadPhotos} = await openTapEditor();
    await tapEditorPage.pickPhotos(app, createContents(8));

    await tapEditorPage.pickPhotos(app, createContents(5));

    expect(await loadPhotos()).toHaveLength(10);
    expect(screen.getByText(/holds up to 10 photos/)).toBeOnTheScreen();
  });
});

describe("the wizard's result", () => {
  it('takes a photo and returns to the result', async () => {
    await passTap(await startOnChecklist());

    await tapEditorPage.takePhoto();

    expect(screen.getByRole('button', {name: 'Photo 1 of 1'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Next tap'})).toBeOnTheScreen();
  });

  it('explains the limit instead of opening the camera for an eleventh photo', async () => {
    const app = await startOnChecklist();
    await passTap(app);
    await press('Photo');
    await tapEditorPage.pickPhotos(app, createContents(10), 'Choose from library');

    await press('Photo');

    expect(app.store.getState().notice.latest?.messageKey).toBe('photos.limitReached');
    expect(app.navigationRef.getCurrentRoute()?.name).toBe('RunWizard');
  });
});

describe('viewing photos', () => {
  it('opens the pressed photo and pages to the next', async () => {
    const {app} = await openTapEditor();
    await tapEditorPage.pickPhotos(app, createContents(3));
    await press('Photo 2 of 3');

    await press('Next photo');

    expect(screen.getByRole('heading', {name: 'Photo 3 of 3'})).toBeOnTheScreen();
  });

  it('deletes the shown photo with its files', async () => {
    const {app, loadPhotos} = await openTapEditor();
    await tapEditorPage.pickPhotos(app, ['first', 'second']);
    await press('Photo 2 of 2');
    await press('Delete photo');

    await press('Delete');

    expect(await loadPhotos()).toHaveLength(1);
    expect([...app.services.fileStore.files.values()].map(String)).toEqual(['first', 'first']);
    expect(screen.getByRole('heading', {name: 'Photo 1 of 1'})).toBeOnTheScreen();
  });

  it('closes after the only photo is deleted', async () => {
    const {app} = await openTapEditor();
    await tapEditorPage.takePhoto();
    await press('Photo 1 of 1');
    await press('Delete photo');

    await press('Delete');

    expect(app.navigationRef.getCurrentRoute()?.name).toBe('TapEditor');
  });

  it('offers no delete in an archived project', async () => {
    const {app, tap} = await openTapEditor();
    await tapEditorPage.takePhoto();
    await applyPulledChanges(app, [createUpdate('project', tap.projectId, {status: 'archived'})]);

    await press('Photo 1 of 1');

    expect(screen.queryByRole('button', {name: 'Delete photo'})).toBeNull();
  });

  it('shows a tile for a pulled photo that is not downloaded yet', async () => {
    const {app, tap} = await openTapEditor();

    await applyPulledChanges(app, [
      createInsert('photo', {
        id: 'pulled',
        tapId: tap.id,
        takenAt: TEST_NOW_MS,
        remoteKey: 'key',
        localUri: null,
        uploadState: 'done',
      }),
    ]);

    expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();
  });

  it('finds a photo after the document directory has moved', async () => {
    const {app, tap} = await openTapEditor();
    await tapEditorPage.takePhoto();
    screen.unmount();
    app.services.fileStore.documentUri = 'file:///moved';

    const updatedApp = await startApp(app);
    await updatedApp.navigateTo('TapEditor', {projectId: tap.projectId, tapId: tap.id});

    expect(getImageUris()).toEqual([expect.stringMatching(/^file:\/\/\/moved\/users\//)]);
  });
});
