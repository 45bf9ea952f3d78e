import {z} from 'zod';

import {UNANSWERED_CLOSING_WORK} from './Completion';
import {getNextSortIndex} from './LocationTree';
import {
  createDelete,
  createInsert,
  createUpdate,
  pickChangedFields,
  type RecordChange,
} from './RecordChange';
import type {Contact, ProjectContents} from './Records';
import type {CreateId} from './StructureChanges';
import {optionalEmailSchema, optionalNameSchema, requiredNameSchema} from './TextSchemas';

const contactDraftSchema = z
  .object({
    /** Null until the contact is stored. */
    contactId: z.string().nullable(),
    name: optionalNameSchema,
    role: optionalNameSchema,
    phone: optionalNameSchema,
    email: optionalEmailSchema,
  })
  .refine(contact => contact.name !== '' || isBlankContact(contact), {
    path: ['name'],
    error: 'validation.required',
  });

export const projectDraftSchema = z.object({
  name: requiredNameSchema,
  customerName: requiredNameSchema,
  street: optionalNameSchema,
  postcode: optionalNameSchema,
  city: optionalNameSchema,
  contacts: z
    .array(contactDraftSchema)
    .overwrite(contacts => contacts.filter(contact => !isBlankContact(contact))),
});

export type ProjectDraft = z.infer<typeof projectDraftSchema>;
export type ContactDraft = ProjectDraft['contacts'][number];

export type ProjectDetails = Pick<ProjectContents, 'project' | 'contacts'>;

export const EMPTY_CONTACT_DRAFT: ContactDraft = {
  contactId: null,
  name: '',
  role: '',
  phone: '',
  email: '',
};

export const EMPTY_PROJECT_DRAFT: ProjectDraft = {
  name: '',
  customerName: '',
  street: '',
  postcode: '',
  city: '',
  contacts: [],
};

export function isBlankContact(
  contact: Record<'name' | 'role' | 'phone' | 'email', string>,
): boolean {
  return contact.name + contact.role + contact.phone + contact.email === '';
}

export function createProjectDraft({project, contacts}: ProjectDetails): ProjectDraft {
  const {name, customerName, street, postcode, city} = project;
  return {
    name,
    customerName,
    street,
    postcode,
    city,
    contacts: contacts.map(contact => ({
      contactId: contact.id,
      name: contact.name,
      role: contact.role ?? '',
      phone: contact.phone ?? '',
      email: contact.email ?? '',
    })),
  };
}

export function buildProjectInserts(
  {contacts, ...fields}: ProjectDraft,
  identity: {id: string; createdAt: number},
  createId: CreateId,
): RecordChange[] {
  return [
    createInsert('project', {
      ...fields,
      ...identity,
      ...UNANSWERED_CLOSING_WORK,
      status: 'active',
      completedAt: null,
    }),
    ...buildContactInserts(contacts, identity.id, 0, createId),
  ];
}

/**
 * Only what differs from `original`, the records with which the form opened. A field or contact
 * that a pull changed in the meantime therefore stays.
 */
export function buildProjectUpdates(
  original: ProjectDetails,
  {contacts, ...fields}: ProjectDraft,
  createId: CreateId,
): RecordChange[] {
  const projectId = original.project.id;
  const storedContactChanges = original.contacts.map(contact => {
    const draft = contacts.find(({contactId}) => contactId === contact.id);
    return draft
      ? createUpdate('contact', contact.id, pickChangedFields(toContactFields(draft), contact))
      : createDelete('contact', contact.id);
  });
  const newContacts = contacts.filter(({contactId}) => contactId === null);
  return [
    createUpdate('project', projectId, pickChangedFields(fields, original.project)),
    ...storedContactChanges,
    ...buildContactInserts(newContacts, projectId, getNextSortIndex(original.contacts), createId),
  ].filter(change => Object.keys(change.fields).length > 0);
}

function buildContactInserts(
  drafts: ContactDraft[],
  projectId: string,
  firstSortIndex: number,
  createId: CreateId,
): RecordChange[] {
  return drafts.map((draft, index) =>
    createInsert('contact', {
      ...toContactFields(draft),
      id: createId(),
      projectId,
      sortIndex: firstSortIndex + index,
    }),
  );
}

function toContactFields(draft: ContactDraft): Pick<Contact, 'name' | 'role' | 'phone' | 'email'> {
  return {
    name: draft.name,
    role: draft.role || null,
    phone: draft.phone || null,
    email: draft.email || null,
  };
}
