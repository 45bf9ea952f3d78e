import {createDelete, type RecordChange} from '../Models/RecordChange';
import type {Entity} from '../Models/Records';
import {queryByIds} from './SyncedRows';
import type {UserDatabase} from './UserDatabase';

/** The changes that delete the taps with their runs, skips and photos. */
export async function loadTapDeletion(
  database: UserDatabase,
  tapIds: string[],
): Promise<RecordChange[]> {
  const descendants = await loadDeletions(database, ['run', 'skip', 'photo'], 'tapId', tapIds);
  return [...tapIds.map(tapId => createDelete('tap', tapId)), ...descendants];
}

/** The changes that delete the project and every record that belongs to it. */
export async function loadProjectDeletion(
  database: UserDatabase,
  projectId: string,
): Promise<RecordChange[]> {
  const [children, taps] = await Promise.all([
    loadDeletions(database, ['contact', 'location', 'report'], 'projectId', [projectId]),
    loadDeletions(database, ['tap'], 'projectId', [projectId]),
  ]);
  const tapIds = taps.map(tap => tap.id);
  const tapDeletion = await loadTapDeletion(database, tapIds);
  return [createDelete('project', projectId), ...children, ...tapDeletion];
}

async function loadDeletions(
  database: UserDatabase,
  entities: Entity[],
  parentColumn: 'projectId' | 'tapId',
  parentIds: string[],
): Promise<RecordChange[]> {
  const queries = entities.map(async entity => {
    const sqlPrefix = `SELECT id FROM ${entity} WHERE deleted = 0 AND ${parentColumn}`;
    const rows = await queryByIds<{id: string}>(database, sqlPrefix, parentIds);
    return rows.map(row => createDelete(entity, row.id));
  });
  return (await Promise.all(queries)).flat();
}
