import type {FieldPath, FieldValues, UseFormSetError} from 'react-hook-form';
import type {TextInputProps} from 'react-native';

import type {AuthFailure} from '../../Models/Credentials';
import type {RequestOutcome} from '../../Stores/Request';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  textContentType: 'username',
} satisfies TextInputProps;

/** Shows a failure beside its field of `fieldByFailure`, or else as the form's `root` error. */
export function showAuthFailure<Values extends FieldValues>(
  outcome: RequestOutcome<AuthFailure | null>,
  setError: UseFormSetError<Values>,
  fieldByFailure: Partial<Record<AuthFailure, FieldPath<Values>>>,
): void {
  if (outcome.isOk && outcome.value) {
    setError(fieldByFailure[outcome.value] ?? 'root', {message: `authFailure.${outcome.value}`});
  }
}
