import type {ParseKeys} from 'i18next';
import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Callout} from './Callout';

type Props<Values extends FieldValues, Parsed> = {control: Control<Values, unknown, Parsed>};

/** Shows the form's `root` error, whose message is a translation key, until the next submit. */
export function FormError<Values extends FieldValues, Parsed>({control}: Props<Values, Parsed>) {
  const {t} = useTranslation();
  const message = useFormState({control}).errors.root?.message;
  return message ? <Callout tone="negative" message={t(message as ParseKeys)} /> : null;
}
