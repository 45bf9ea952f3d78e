import {screen} from '@testing-library/react-native';

import {press} from '../support/Interactions';
import {
  COMPLETED_SAMPLE,
  openSampleProject,
  projectDetailPage,
} from '../support/Pages/ProjectDetailPage';
import {projectsPage} from '../support/Pages/ProjectsPage';

async function archiveCompletedProject() {
  const {sample} = await openSampleProject(COMPLETED_SAMPLE);
  await projectDetailPage.selectProjectAction('Archive');
  await press('Archive');
  return sample.project.name;
}

it('moves an archived project from the Active tab to the Archived tab', async () => {
  const name = await archiveCompletedProject();

  expect(projectsPage.queryCard(name)).toBeNull();
  await projectsPage.openTab('Archived');
  expect(projectsPage.queryCard(name)).toBeOnTheScreen();
});

it('makes the fields of an archived project read-only', async () => {
  const name = await archiveCompletedProject();
  await projectsPage.openTab('Archived');
  await projectsPage.openProject(name);

  await projectDetailPage.selectProjectAction('Project details');

  const fields = screen.getAllByLabelText(/^(Project name|Customer|Street|Postcode|City)$/);
  expect(fields.map(field => field.props.readOnly)).toEqual([true, true, true, true, true]);
  expect(screen.queryByRole('button', {name: /^(Save|Add contact)$/})).toBeNull();
});
