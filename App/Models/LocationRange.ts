import range from 'lodash/range';
import {z} from 'zod';

import {padNumber} from './LocationNames';
import {TAP_TYPES, type TapType} from './Records';
import type {TapTemplate} from './StructureChanges';
import {optionalNameSchema} from './TextSchemas';

const MAX_RANGE_SIZE = 500;
// Leaves room for the number within MAX_NAME_LENGTH.
const MAX_PREFIX_LENGTH = 190;
const NUMBER = /^\d{1,6}$/;

export const MAX_TAPS_PER_TYPE = 20;
export const RANGE_KINDS = ['room', 'unit'] as const;

export type RangeKind = (typeof RANGE_KINDS)[number];
export type TapCounts = Record<TapType, number>;

// Text, not a number, because the leading zeros count.
const numberSchema = z.string().trim().regex(NUMBER, 'addMany.error.number');

export const locationRangeSchema = z
  .object({
    prefix: optionalNameSchema.max(MAX_PREFIX_LENGTH, 'addMany.error.prefixTooLong'),
    first: numberSchema,
    last: numberSchema,
  })
  .superRefine(({first, last}, context) => {
    if (!NUMBER.test(first) || !NUMBER.test(last)) {
      return;
    }
    const size = Number(last) - Number(first) + 1;
    if (size < 1 || size > MAX_RANGE_SIZE) {
      const message = size < 1 ? 'addMany.error.reversed' : 'addMany.error.tooMany';
      context.addIssue({code: 'custom', path: ['last'], message});
    }
  });

export type LocationRange = z.infer<typeof locationRangeSchema>;

/** `Room` gives `Room 01`. A prefix that ends in `.`, `-` or `/` takes no space: `Room 1.01`. */
export function listRangeNames({prefix, first, last}: LocationRange): string[] {
  const separator = /(^|[./-])$/.test(prefix) ? '' : ' ';
  return range(Number(first), Number(last) + 1).map(
    value => prefix + separator + padNumber(value, first),
  );
}

/** Each label is the type's name, numbered when there are several taps of that type. */
export function buildTapTemplates(
  counts: TapCounts,
  getTypeName: (type: TapType) => string,
): TapTemplate[] {
  return TAP_TYPES.flatMap(type =>
    range(counts[type]).map(index => ({
      type,
      label: counts[type] === 1 ? getTypeName(type) : `${getTypeName(type)} ${index + 1}`,
    })),
  );
}
