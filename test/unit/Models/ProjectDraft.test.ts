import {buildProjectUpdates, createProjectDraft} from '../../../App/Models/ProjectDraft';
import {createUpdate} from '../../../App/Models/RecordChange';
import {buildSampleProject} from '../../../dev/SampleData/SampleProject';

const {project} = buildSampleProject();
const contact = {
  id: 'contact',
  projectId: project.id,
  name: 'Caretaker',
  role: null,
  phone: '0561 1234',
  email: null,
  sortIndex: 3,
};
const original = {project, contacts: [contact]};
const draft = createProjectDraft(original);
const createId = () => 'new';

it('writes nothing for an unchanged draft', () => {
  expect(buildProjectUpdates(original, draft, createId)).toEqual([]);
});

it('writes only the changed field of a contact', () => {
  const contacts = [{...draft.contacts[0]!, phone: ''}];

  expect(buildProjectUpdates(original, {...draft, contacts}, createId)).toEqual([
    createUpdate('contact', contact.id, {phone: null}),
  ]);
});

it('sorts a new contact after the stored ones', () => {
  const contacts = [...draft.contacts, {...draft.contacts[0]!, contactId: null}];

  expect(buildProjectUpdates(original, {...draft, contacts}, createId)).toMatchObject([
    {type: 'insert', id: 'new', fields: {sortIndex: 4}},
  ]);
});
