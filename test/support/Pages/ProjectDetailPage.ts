import {screen} from '@testing-library/react-native';

import {loadProjectContents} from '../../../App/Database/ProjectContentsRepository';
import {SAMPLE_START_MS, type SampleOptions} from '../../../dev/SampleData/SampleProject';
import {press, selectMenuItem, typeText} from '../Interactions';
import {createTestDevice, startApp} from '../TestApp';
import {seedProject} from '../TestDatabase';
import {matchRowName, projectsPage} from './ProjectsPage';

const TREE_ROW_LABEL =
  /^[^,]+, (\d+ of \d+ taps? passed|No taps yet|Passed|Failed|Skipped|Pending)/;

export const COMPLETED_SAMPLE: SampleOptions = {
  project: {status: 'completed', completedAt: SAMPLE_START_MS},
  statuses: ['passed', 'passed'],
};

/** Starts the app with one sample project and opens it from the list. */
export async function openSampleProject(options?: SampleOptions) {
  const device = await createTestDevice();
  const sample = await seedProject(device.database, options);
  const app = await startApp(device);
  if (sample.project.status === 'archived') {
    await projectsPage.openTab('Archived');
  }
  await projectsPage.openProject(sample.project.name);
  const loadContents = () => loadProjectContents(device.database, sample.project.id);
  return {app, sample, loadContents};
}

export const projectDetailPage = {
  getRow: (name: string) => screen.getByRole('button', {name: matchRowName(name)}),
  pressRow: (name: string) => press(matchRowName(name)),
  listRows: () => screen.queryAllByRole('button', {name: TREE_ROW_LABEL}),

  /** The names of the rendered locations and taps, from the top. */
  listRowNames: (): string[] =>
    projectDetailPage.listRows().map(row => row.props.accessibilityLabel.split(',')[0]),

  selectProjectAction: (action: string) => selectMenuItem('More actions', action),
  selectLocationAction: (name: string, action: string) =>
    selectMenuItem(`Actions for ${name}`, action),

  async addLocation(parentName: string, action: string, name: string) {
    await selectMenuItem(`Add to ${parentName}`, action);
    await typeText('Name', name);
    await press('Add');
  },
};
