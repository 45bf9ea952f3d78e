import {z} from 'zod';

import {TAP_TYPES, type Tap} from './Records';
import {optionalNoteSchema, requiredNameSchema} from './TextSchemas';

export const tapFormSchema = z.object({
  label: requiredNameSchema,
  type: z.enum(TAP_TYPES),
  locationId: z.string(),
  notes: optionalNoteSchema,
});

export type TapFormValues = z.output<typeof tapFormSchema>;

export function getFormValues({label, type, locationId, notes}: Tap): TapFormValues {
  return {label, type, locationId, notes};
}

/** `typeName`, or `typeName 2` and so on if a sibling has that label. */
export function getDefaultLabel(typeName: string, siblings: Pick<Tap, 'label'>[]): string {
  const usedLabels = new Set(siblings.map(sibling => sibling.label.toLowerCase()));
  let label = typeName;
  for (let number = 2; usedLabels.has(label.toLowerCase()); number += 1) {
    label = `${typeName} ${number}`;
  }
  return label;
}
