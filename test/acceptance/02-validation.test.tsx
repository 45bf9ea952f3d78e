import {screen} from '@testing-library/react-native';

import {selectRecords} from '../../App/Database/SelectRecords';
import {press, typeText} from '../support/Interactions';
import {getFieldError} from '../support/Pages/ProjectEditorPage';
import {createTestDevice, startApp} from '../support/TestApp';

it('shows an error on the empty name field and saves nothing', async () => {
  const app = await startApp(await createTestDevice());
  await press('Create');
  await typeText('Customer', 'Lindenhof gGmbH');

  await press('Save');

  expect(getFieldError('Project name')).toHaveTextContent(/Fill in this field\./);
  expect(screen.getAllByRole('alert')).toHaveLength(1);
  expect(await selectRecords(app.database, 'project', '1')).toEqual([]);
});
