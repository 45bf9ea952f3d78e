import {screen, within} from '@testing-library/react-native';

import {FormField} from '../../../App/Components/FormField';
import {press, typeText} from '../Interactions';
import {createTestDevice, startApp} from '../TestApp';

/** The error inside the form field with this label, or null. */
export function getFieldError(label: string) {
  const field = screen.UNSAFE_getAllByType(FormField).find(({props}) => props.label === label);
  return field ? within(field).queryByRole('alert') : null;
}

/** Starts the app and fills in the required fields of a new project. */
export async function startNewProject() {
  const app = await startApp(await createTestDevice());
  await press('Create');
  await typeText('Project name', 'Sports hall');
  await typeText('Customer', 'City of Kassel');
  return app;
}
