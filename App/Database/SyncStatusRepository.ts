import type {Entity} from '../Models/Records';
import {getRecordKey, omitFailed, type FailuresByKey} from '../Models/SyncRecords';
import type {FailedItem, SyncStatus} from '../Models/SyncStatus';
import {loadHiddenTaps} from './HiddenRunRepository';
import {ENTITIES, getWaitingCondition, queryByIds} from './SyncedRows';
import {loadDownloads} from './TransferRepository';
import {getCorrectedNowMs, type UserDatabase} from './UserDatabase';

type StateRow = Pick<SyncStatus, 'waitingCount' | 'clockOffsetMs' | 'lastSyncAt'> & {
  isPullIncomplete: number;
};

type NameRow = Pick<FailedItem, 'id' | 'updatedAt' | 'name' | 'projectName' | 'locationName'> & {
  isUnsynced: number;
};

const WAITING_COUNT = ENTITIES.map(
  entity => `(SELECT COUNT(*) FROM ${entity} WHERE ${getWaitingCondition(entity)})`,
).join(' + ');

const OF_TAP = {
  name: '(SELECT label FROM tap WHERE id = item.tapId)',
  projectId: '(SELECT projectId FROM tap WHERE id = item.tapId)',
  locationId: '(SELECT locationId FROM tap WHERE id = item.tapId)',
};

/** SQL expressions that tell the user which record `item` is. */
const NAME_SOURCES: Record<Entity, typeof OF_TAP> = {
  project: {name: 'item.name', projectId: 'NULL', locationId: 'NULL'},
  contact: {name: 'item.name', projectId: 'item.projectId', locationId: 'NULL'},
  location: {name: 'item.name', projectId: 'item.projectId', locationId: 'item.parentId'},
  tap: {name: 'item.label', projectId: 'item.projectId', locationId: 'item.locationId'},
  photo: OF_TAP,
  run: OF_TAP,
  skip: OF_TAP,
  report: {name: 'NULL', projectId: 'item.projectId', locationId: 'NULL'},
  profile: {name: 'NULL', projectId: 'NULL', locationId: 'NULL'},
};

export async function loadSyncStatus(
  database: UserDatabase,
  failuresByKey: FailuresByKey,
): Promise<SyncStatus> {
  const [stateRows, downloads, failedItems, loadedAt] = await Promise.all([
    database.sql.query<StateRow>(
      `SELECT isPullIncomplete, clockOffsetMs, lastSyncAt, ${WAITING_COUNT} AS waitingCount
       FROM syncState`,
    ),
    loadDownloads(database),
    loadFailedItems(database, failuresByKey),
    getCorrectedNowMs(database),
  ]);
  const state = stateRows[0] as StateRow;
  return {
    ...state,
    isPullIncomplete: Boolean(state.isPullIncomplete),
    downloadCount: omitFailed(downloads, failuresByKey).length,
    loadedAt,
    failedItems,
    // The deletion of a tap's runs can be on a later page than that of the tap.
    hiddenTaps: state.isPullIncomplete ? [] : await loadHiddenTaps(database),
  };
}

/** Leaves out a failure whose record has changed or been synced since. */
async function loadFailedItems(
  database: UserDatabase,
  failuresByKey: FailuresByKey,
): Promise<FailedItem[]> {
  const groups = await Promise.all(
    ENTITIES.map(async entity => {
      const failures = Object.values(failuresByKey).filter(failure => failure.entity === entity);
      const rows = await loadNames(
        database,
        entity,
        failures.map(failure => failure.id),
      );
      return rows.flatMap(({isUnsynced, ...row}) => {
        const failure = failuresByKey[getRecordKey({entity, id: row.id})];
        const isCurrent =
          failure?.updatedAt === row.updatedAt &&
          (isUnsynced === 1 || failure.reason !== 'recordRejected');
        return isCurrent ? [{...failure, ...row}] : [];
      });
    }),
  );
  return groups.flat();
}

function loadNames(database: UserDatabase, entity: Entity, ids: string[]): Promise<NameRow[]> {
  const {name, projectId, locationId} = NAME_SOURCES[entity];
  return queryByIds(
    database,
    `SELECT id, updatedAt, isUnsynced, ${name} AS name,
       (SELECT name FROM project WHERE id = ${projectId}) AS projectName,
       (SELECT name FROM location WHERE id = ${locationId}) AS locationName
     FROM ${entity} AS item WHERE id`,
    ids,
  );
}
