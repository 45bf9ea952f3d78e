import {screen} from '@testing-library/react-native';

import {createDelete, createUpdate} from '../../../App/Models/RecordChange';
import {press, typeText} from '../../support/Interactions';
import {failTap, startOnChecklist, startOnProject} from '../../support/Pages/WizardPage';
import {applyPulledChanges} from '../../support/PulledChanges';

async function startOnNoteDialog() {
  const app = await startOnChecklist();
  await failTap(app);
  await press('Note');
  return app;
}

it('leaves the tap unstamped when the note is saved unchanged', async () => {
  const {database} = await startOnNoteDialog();
  const readStamps = () => database.sql.query('SELECT updatedAt FROM tap');
  const expectedStamps = await readStamps();

  await press('Save');

  expect(await readStamps()).toEqual(expectedStamps);
});

it('offers the existing note of a tap that another device has deleted', async () => {
  const app = await startOnProject();
  const tapId = app.sample.taps[0].id;
  await applyPulledChanges(app, [createUpdate('tap', tapId, {notes: 'Key at reception'})]);
  await press('Start disinfection run');
  await failTap(app);
  await applyPulledChanges(app, [createDelete('tap', tapId)]);

  await press('Note');

  expect(screen.getByDisplayValue('Key at reception')).toBeOnTheScreen();
});

it('keeps the typed note when the user declines to discard it', async () => {
  await startOnNoteDialog();
  await typeText('Note', 'Mixer leaks');

  await press('Cancel');
  await press('Keep editing');

  expect(screen.getByDisplayValue('Mixer leaks')).toBeOnTheScreen();
});

it('closes the dialog when the user discards the note', async () => {
  await startOnNoteDialog();
  await typeText('Note', 'Mixer leaks');

  await press('Cancel');
  await press('Discard');

  expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen();
});
