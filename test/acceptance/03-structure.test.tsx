import {buildLocationTree, listTapsInTreeOrder} from '../../App/Models/LocationTree';
import {press, typeText} from '../support/Interactions';
import {openSampleProject, projectDetailPage} from '../support/Pages/ProjectDetailPage';

it('shows a new section, floor, room and pending tap fully nested', async () => {
  const {loadContents} = await openSampleProject({tapCount: 0});

  await press('Add section');
  await typeText('Name', 'Section A');
  await press('Add');
  await projectDetailPage.addLocation('Section A', 'Add floor', 'Floor 1');
  await projectDetailPage.addLocation('Floor 1', 'Add room', 'Room 101');
  await press('Add tap to Room 101');
  await typeText('Label', 'Basin left');
  await press('Save');

  const path = ['Section A', 'Floor 1', 'Room 101'];
  expect(projectDetailPage.listRowNames()).toEqual([...path, 'Basin left']);
  expect(projectDetailPage.getRow('Basin left')).toHaveTextContent(/Pending/);
  const {locations, taps} = (await loadContents())!;
  expect(listTapsInTreeOrder(buildLocationTree(locations, taps))).toMatchObject([{path}]);
});
