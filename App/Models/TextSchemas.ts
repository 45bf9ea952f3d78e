import {z} from 'zod';

// The server enforces the same limits. Each error message is a translation key.

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;

// PostgreSQL stores neither NUL nor an unpaired surrogate, and pasted text can hold both.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

/** For a name that a device reports, which no user can correct if the server refuses it. */
export function toStorableName(text: string): string {
  return cleanText(cleanText(text).slice(0, MAX_NAME_LENGTH));
}

export const optionalNameSchema = z
  .string()
  .overwrite(text => cleanText(text).replace(/\s+/g, ' '))
  .max(MAX_NAME_LENGTH, 'validation.nameTooLong');

export const requiredNameSchema = optionalNameSchema.min(1, 'validation.required');

export const optionalNoteSchema = z
  .string()
  .overwrite(cleanText)
  .max(MAX_NOTE_LENGTH, 'validation.noteTooLong');

export const requiredNoteSchema = optionalNoteSchema.min(1, 'validation.required');

export const optionalEmailSchema = optionalNameSchema
  .toLowerCase()
  .regex(/^$|^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/, 'validation.email');

export const requiredEmailSchema = optionalEmailSchema.min(1, 'validation.required');
