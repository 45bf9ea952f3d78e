import sumBy from 'lodash/sumBy';
import {z} from 'zod';

import {requiredEmailSchema} from './TextSchemas';

// The server enforces the same limits. Each error message is a translation key.

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
// The first code points that take 2, 3 and 4 bytes.
const UTF8_LENGTH_THRESHOLDS = [0x80, 0x800, 0x10000];

export type AuthFailure =
  | 'emailTaken'
  | 'invalidEmail'
  | 'noConnection'
  | 'serverError'
  | 'sessionExpired'
  | 'tooManyAttempts'
  | 'wrongCode'
  | 'wrongCredentials'
  | 'wrongPassword';

// Not trimmed: a space is a valid character of a password.
const passwordSchema = z
  .string()
  .min(1, 'validation.required')
  .refine(text => countUtf8Bytes(text) <= MAX_PASSWORD_BYTES, 'credentials.passwordTooLong');

// The server counts code points, while `length` counts UTF-16 units.
const newPasswordSchema = passwordSchema.refine(
  text => [...text].length >= MIN_PASSWORD_LENGTH,
  'credentials.passwordTooShort',
);

const resetCodeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, 'credentials.codeFormat');

export const signInSchema = z.object({email: requiredEmailSchema, password: passwordSchema});
export const registrationSchema = signInSchema.extend({password: newPasswordSchema});
export const resetRequestSchema = signInSchema.pick({email: true});
export const resetConfirmationSchema = z.object({
  code: resetCodeSchema,
  password: newPasswordSchema,
});
export const accountDeletionSchema = signInSchema.pick({password: true});

export type Credentials = z.output<typeof signInSchema>;
export type PasswordReset = Credentials & {code: string};

function countUtf8Bytes(text: string): number {
  return sumBy([...text], character => {
    const codePoint = character.codePointAt(0) ?? 0;
    return 1 + UTF8_LENGTH_THRESHOLDS.filter(threshold => codePoint >= threshold).length;
  });
}
