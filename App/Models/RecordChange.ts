import pickBy from 'lodash/pickBy';

import type {Entity, RecordByEntity} from './Records';

type UpdateFields<E extends Entity> = Partial<Omit<RecordByEntity[E], 'id'> & {deleted: boolean}>;

/** One step of a write. Build it with the functions below, which check the fields' types. */
export type RecordChange = {
  type: 'insert' | 'update';
  entity: Entity;
  id: string;
  fields: Record<string, unknown>;
};

export function createInsert<E extends Entity>(entity: E, record: RecordByEntity[E]): RecordChange {
  return {type: 'insert', entity, id: record.id, fields: record};
}

/** Pass only the fields that changed: they decide whether a completed project reopens. */
export function createUpdate<E extends Entity>(
  entity: E,
  id: string,
  fields: UpdateFields<E>,
): RecordChange {
  return {type: 'update', entity, id, fields};
}

/** A soft delete of this record alone. The caller adds one for each descendant. */
export function createDelete(entity: Entity, id: string): RecordChange {
  return {type: 'update', entity, id, fields: {deleted: true}};
}

export function pickChangedFields<Fields extends object>(
  fields: Fields,
  original: NoInfer<Fields>,
): Partial<Fields> {
  return pickBy(fields, (value, key) => value !== original[key as keyof Fields]);
}
