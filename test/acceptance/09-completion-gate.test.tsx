import {getActiveLayer} from '../support/Interactions';
import {openSampleProject, projectDetailPage} from '../support/Pages/ProjectDetailPage';

it('blocks completion while a tap is pending and names that tap', async () => {
  const {loadContents} = await openSampleProject({tapCount: 2, statuses: ['passed', 'pending']});

  await projectDetailPage.selectProjectAction('Mark completed');

  const dialog = getActiveLayer();
  expect(dialog.getByText('Not ready to complete')).toBeOnTheScreen();
  expect(dialog.getByText('Shower')).toBeOnTheScreen();
  expect(dialog.getByText('Section A › Floor 1 › Room 101')).toBeOnTheScreen();
  expect(dialog.queryByText('Washbasin')).toBeNull();
  expect(dialog.queryByRole('button', {name: 'Complete'})).toBeNull();
  expect((await loadContents())?.project.status).toBe('active');
});
