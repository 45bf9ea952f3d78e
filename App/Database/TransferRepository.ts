import {createUpdate} from '../Models/RecordChange';
import type {RecordVersion} from '../Models/SyncRecords';
import type {UserDatabase} from './UserDatabase';
import {writeRecords} from './WriteRecords';

export type FileEntity = 'profile' | 'photo' | 'report';

type RecordFile = RecordVersion & {entity: FileEntity; projectId: string | null};
export type LocalFile = RecordFile & {path: string};
export type RemoteFile = RecordFile & {remoteKey: string};

// Smallest files first.
const FILE_TABLES = [
  {entity: 'profile', path: 'logoUri', key: 'logoKey', projectId: 'NULL'},
  {
    entity: 'photo',
    path: 'localUri',
    key: 'remoteKey',
    projectId: '(SELECT projectId FROM tap WHERE tap.id = tapId)',
  },
  {entity: 'report', path: 'fileUri', key: 'remoteKey', projectId: 'projectId'},
] as const;

type FileTable = (typeof FILE_TABLES)[number];

export const NEEDS_UPLOAD: Record<FileEntity, string> = {
  profile: 'deleted = 0 AND logoUri IS NOT NULL AND logoKey IS NULL',
  photo: 'deleted = 0 AND localUri IS NOT NULL AND remoteKey IS NULL',
  report: 'deleted = 0 AND fileUri IS NOT NULL AND remoteKey IS NULL',
};

export function loadUploads(database: UserDatabase): Promise<LocalFile[]> {
  return loadFiles(database, ({entity}) => NEEDS_UPLOAD[entity]);
}

export function loadDownloads(database: UserDatabase): Promise<RemoteFile[]> {
  return loadFiles(
    database,
    ({path, key}) => `deleted = 0 AND ${path} IS NULL AND ${key} IS NOT NULL`,
  );
}

/** The files of records whose deletion the server knows. */
export function loadDeletedFiles(database: UserDatabase): Promise<LocalFile[]> {
  return loadFiles(database, ({path}) => `deleted = 1 AND isUnsynced = 0 AND ${path} IS NOT NULL`);
}

async function loadFiles<File>(
  {sql}: UserDatabase,
  getCondition: (table: FileTable) => string,
): Promise<File[]> {
  const groups = await Promise.all(
    FILE_TABLES.map(table =>
      sql.query<File>(
        `SELECT '${table.entity}' AS entity, id, updatedAt, ${table.projectId} AS projectId,
           ${table.path} AS path, ${table.key} AS remoteKey
         FROM ${table.entity} WHERE ${getCondition(table)} ORDER BY updatedAt DESC`,
      ),
    ),
  );
  return groups.flat();
}

// A photo's or report's file never changes. The logo can be replaced during its transfer, so its
// statements need a condition, which writeRecords does not offer.

export async function saveRemoteKey(
  database: UserDatabase,
  {entity, id, projectId, path}: LocalFile,
  remoteKey: string,
): Promise<void> {
  if (entity === 'profile') {
    await database.sql.executeBatch([
      {
        sql: `UPDATE profile SET logoKey = ?, updatedAt = updatedAt + 1, isUnsynced = 1
              WHERE id = ? AND logoUri = ?`,
        parameters: [remoteKey, id, path],
      },
    ]);
    return;
  }
  await writeRecords(database, projectId, [
    entity === 'photo'
      ? createUpdate('photo', id, {remoteKey, uploadState: 'done'})
      : createUpdate('report', id, {remoteKey}),
  ]);
}

/** With a null `path`, a record that is restored later downloads its file again. */
export async function saveLocalPath(
  database: UserDatabase,
  {entity, id, projectId, remoteKey}: RecordFile & {remoteKey?: string},
  path: string | null,
): Promise<void> {
  if (entity === 'profile') {
    await database.sql.executeBatch([
      {
        sql: 'UPDATE profile SET logoUri = ? WHERE id = ? AND logoKey = ?',
        parameters: [path, id, remoteKey ?? null],
      },
    ]);
    return;
  }
  await writeRecords(database, projectId, [
    entity === 'photo'
      ? createUpdate('photo', id, {localUri: path})
      : createUpdate('report', id, {fileUri: path}),
  ]);
}

export async function saveUploadError(
  database: UserDatabase,
  {entity, id, projectId}: LocalFile,
): Promise<void> {
  if (entity === 'photo') {
    await writeRecords(database, projectId, [createUpdate('photo', id, {uploadState: 'error'})]);
  }
}
