import fc from 'fast-check';

import {registrationSchema, signInSchema} from '../../../App/Models/Credentials';

const email = 'site@example.com';

describe('registrationSchema', () => {
  it.each([
    ['', 'validation.required'],
    ['a'.repeat(7), 'credentials.passwordTooShort'],
    ['🔧'.repeat(7), 'credentials.passwordTooShort'],
    ['a'.repeat(8), undefined],
    ['a'.repeat(72), undefined],
    ['a'.repeat(73), 'credentials.passwordTooLong'],
    ['ü'.repeat(36), undefined],
    ['ü'.repeat(37), 'credentials.passwordTooLong'],
  ])('judges the password "%s" as %s', (password, expectedMessage) => {
    const {error} = registrationSchema.safeParse({email, password});

    expect(error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe('signInSchema', () => {
  it('accepts a password exactly when it has at most 72 bytes in UTF-8', () => {
    const passwords = fc.string({unit: 'binary', minLength: 15, maxLength: 25});
    fc.assert(
      fc.property(passwords, password => {
        const isAccepted = signInSchema.safeParse({email, password}).success;
        expect(isAccepted).toBe(Buffer.byteLength(password) <= 72);
      }),
      {seed: 70},
    );
  });
});
