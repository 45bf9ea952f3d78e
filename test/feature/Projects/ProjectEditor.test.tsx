import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {selectRecords} from '../../../App/Database/SelectRecords';
import {createInsert, createUpdate} from '../../../App/Models/RecordChange';
import {advanceTime, press, typeText} from '../../support/Interactions';
import {openSampleProject, projectDetailPage} from '../../support/Pages/ProjectDetailPage';
import {getFieldError, startNewProject} from '../../support/Pages/ProjectEditorPage';
import {applyPulledChanges} from '../../support/PulledChanges';

const CONTACT = {
  id: 'contact-1',
  name: 'Caretaker',
  role: null,
  phone: '0561 / 12 34',
  email: 'caretaker@example.com',
  sortIndex: 0,
};

async function openProjectWithContact() {
  const opened = await openSampleProject();
  const projectId = opened.sample.project.id;
  await applyPulledChanges(opened.app, [createInsert('contact', {...CONTACT, projectId})]);
  return opened;
}

describe('a new project', () => {
  it('opens on Project detail with its address', async () => {
    const app = await startNewProject();
    await typeText('Street', ' Postplatz 1 ');
    await typeText('Postcode', '01067');
    await typeText('City', 'Dresden');

    await press('Save');

    expect(screen.getByText('Postplatz 1, 01067 Dresden')).toBeOnTheScreen();
    expect(app.navigationRef.getRootState()?.routes.map(route => route.name)).toEqual([
      'Projects',
      'ProjectDetail',
    ]);
  });

  it('needs a customer', async () => {
    await startNewProject();
    await typeText('Customer', '   ');

    await press('Save');

    expect(getFieldError('Customer')).toBeOnTheScreen();
  });

  it.each([
    {label: 'E-mail', text: 'caretaker@example', errorLabel: 'E-mail'},
    {label: 'Phone', text: '0561 1234', errorLabel: 'Name'},
  ])('is not saved with only $text in a contact', async ({label, text, errorLabel}) => {
    const {database} = await startNewProject();
    await press('Add contact');
    await typeText(label, text);

    await press('Save');

    expect(getFieldError(errorLabel)).toBeOnTheScreen();
    expect(await selectRecords(database, 'project', '1')).toEqual([]);
  });

  it('stores the filled contacts and drops a blank one', async () => {
    const {database} = await startNewProject();
    await press('Add contact');
    await typeText('Name', 'Caretaker');
    await typeText('E-mail', ' Caretaker@Example.com ');
    await press('Add contact');

    await press('Save');

    expect(await selectRecords(database, 'contact', '1')).toMatchObject([
      {name: 'Caretaker', email: 'caretaker@example.com', phone: null},
    ]);
  });

  it('is created once by a double tap on Save', async () => {
    const {database} = await startNewProject();
    const saveButton = screen.getByRole('button', {name: 'Save'});

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(await selectRecords(database, 'project', '1')).toHaveLength(1);
  });

  it('keeps the input when the save fails', async () => {
    const {services} = await startNewProject();
    services.sqlDriver.isStorageFull = true;

    await press('Save');

    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Sports hall');
    expect(screen.getByText(/nothing was changed/, {hidden: true})).toBeOnTheScreen();
  });

  it('asks before discarding the input', async () => {
    await startNewProject();

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  it('keeps the id of a changed contact', async () => {
    const {loadContents} = await openProjectWithContact();
    await projectDetailPage.selectProjectAction('Edit project');
    await typeText('Role', 'Building services');

    await press('Save');

    expect((await loadContents())?.contacts).toMatchObject([
      {...CONTACT, role: 'Building services'},
    ]);
  });

  it('deletes a removed contact', async () => {
    const {loadContents} = await openProjectWithContact();
    await projectDetailPage.selectProjectAction('Edit project');
    await press('Remove contact 1');
    await press('Remove');

    await press('Save');

    expect((await loadContents())?.contacts).toEqual([]);
  });

  it('keeps a field that a pull changed while the form was open', async () => {
    const {app, sample, loadContents} = await openSampleProject();
    await projectDetailPage.selectProjectAction('Edit project');
    await typeText('Project name', 'Lindenhof');
    await applyPulledChanges(app, [createUpdate('project', sample.project.id, {city: 'Fulda'})]);

    await press('Save');

    expect((await loadContents())?.project).toMatchObject({name: 'Lindenhof', city: 'Fulda'});
  });
});

describe('a contact on Project detail', () => {
  it.each([
    {link: 'Call 0561 / 12 34', expectedUrl: 'tel:05611234'},
    {link: 'Write to caretaker@example.com', expectedUrl: 'mailto:caretaker@example.com'},
  ])('opens $expectedUrl', async ({link, expectedUrl}) => {
    await openProjectWithContact();
    await press(/^Show contacts/);

    await press(link, 'link');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('says so when the device has no mail app', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no activity found'));
    await openProjectWithContact();
    await press(/^Show contacts/);

    await press(/^Write to/, 'link');

    expect(screen.getByText(/No mail app/, {hidden: true})).toBeOnTheScreen();
  });

  it('is copied by Repeat project', async () => {
    const {app} = await openProjectWithContact();
    await projectDetailPage.selectProjectAction('Repeat project');

    await press('Create');

    expect(await selectRecords(app.database, 'contact', 'id != ?', [CONTACT.id])).toMatchObject([
      {name: CONTACT.name, phone: CONTACT.phone, email: CONTACT.email},
    ]);
  });
});
