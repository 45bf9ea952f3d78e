import {
  requiredEmailSchema,
  requiredNameSchema,
  requiredNoteSchema,
  toStorableName,
} from '../../../App/Models/TextSchemas';

it.each([
  ['surrounding and repeated spaces', '  Haus   Süd ', 'Haus Süd'],
  ['a decomposed umlaut', 'Mu\u0308ller', 'Müller'],
  ['NUL and an unpaired surrogate', 'A\0B\uD800', 'AB'],
  ['an emoji', 'Bad 🚿', 'Bad 🚿'],
])('parses a name with %s', (_name, input, expected) => {
  expect(requiredNameSchema.parse(input)).toBe(expected);
});

it.each([
  ['a blank name', requiredNameSchema, ' \n', 'validation.required'],
  ['a name of 201 characters', requiredNameSchema, 'x'.repeat(201), 'validation.nameTooLong'],
  ['a note of 5001 characters', requiredNoteSchema, 'x'.repeat(5001), 'validation.noteTooLong'],
  ['an address without a domain', requiredEmailSchema, 'office@', 'validation.email'],
  ['two addresses', requiredEmailSchema, 'a@example.com,b@example.com', 'validation.email'],
])('refuses %s', (_name, schema, input, expectedMessage) => {
  expect(schema.safeParse(input).error?.issues[0]?.message).toBe(expectedMessage);
});

it('keeps the line breaks of a note', () => {
  expect(requiredNoteSchema.parse('first\nsecond\n')).toBe('first\nsecond');
});

it('cuts a device name at 200 characters without splitting a surrogate pair', () => {
  expect(toStorableName(`${'x'.repeat(199)}🚿`)).toBe('x'.repeat(199));
});
