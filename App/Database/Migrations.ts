import type {SqlDatabase} from '../Services/SqlDatabase';

// A released migration never changes: append a new one. Tables have no foreign keys, because a
// pulled child can arrive before its parent.
const MIGRATIONS: string[][] = [
  [
    ...createSyncedTable(
      'project',
      `name TEXT NOT NULL, customerName TEXT NOT NULL, street TEXT NOT NULL,
       postcode TEXT NOT NULL, city TEXT NOT NULL, status TEXT NOT NULL,
       createdAt INTEGER NOT NULL, completedAt INTEGER, heaterReset INTEGER,
       scaldProtectionRestored INTEGER, hotWaterDrained INTEGER`,
    ),
    ...createSyncedTable(
      'contact',
      `projectId TEXT NOT NULL, name TEXT NOT NULL, role TEXT, phone TEXT, email TEXT,
       sortIndex INTEGER NOT NULL`,
    ),
    ...createSyncedTable(
      'location',
      `projectId TEXT NOT NULL, parentId TEXT, kind TEXT NOT NULL, name TEXT NOT NULL,
       sortIndex INTEGER NOT NULL`,
    ),
    ...createSyncedTable(
      'tap',
      `projectId TEXT NOT NULL, locationId TEXT NOT NULL, label TEXT NOT NULL, type TEXT NOT NULL,
       sortIndex INTEGER NOT NULL, notes TEXT NOT NULL`,
    ),
    ...createSyncedTable(
      'photo',
      `tapId TEXT NOT NULL, takenAt INTEGER NOT NULL, remoteKey TEXT, localUri TEXT,
       uploadState TEXT NOT NULL DEFAULT 'done'`,
    ),
    ...createSyncedTable(
      'run',
      `tapId TEXT NOT NULL, attemptNo INTEGER NOT NULL, result TEXT NOT NULL, failReason TEXT,
       startedWaitAt INTEGER NOT NULL, logStartAt INTEGER, logEndAt INTEGER, minC REAL, maxC REAL,
       meanC REAL, checklistDone INTEGER NOT NULL, deviceId TEXT NOT NULL,
       probeName TEXT NOT NULL, probeFirmware TEXT NOT NULL, probeSerial TEXT NOT NULL,
       phoneName TEXT NOT NULL, technicianName TEXT NOT NULL, isSimulated INTEGER NOT NULL,
       utcOffsetMinutes INTEGER NOT NULL, sortTimestamp INTEGER NOT NULL,
       readingTimesMs TEXT NOT NULL, readingTempsC TEXT NOT NULL`,
    ),
    ...createSyncedTable(
      'skip',
      `tapId TEXT NOT NULL, skippedAt INTEGER NOT NULL, sortTimestamp INTEGER NOT NULL,
       note TEXT NOT NULL`,
    ),
    ...createSyncedTable(
      'report',
      `projectId TEXT NOT NULL, createdAt INTEGER NOT NULL, language TEXT NOT NULL,
       tapCount INTEGER NOT NULL, passedCount INTEGER NOT NULL, resultsHash TEXT NOT NULL,
       remoteKey TEXT, fileUri TEXT`,
    ),
    ...createSyncedTable(
      'profile',
      'displayName TEXT NOT NULL, company TEXT NOT NULL, logoKey TEXT, logoUri TEXT',
    ),
    'CREATE INDEX contact_project ON contact (projectId)',
    'CREATE INDEX location_project ON location (projectId)',
    'CREATE INDEX location_parent ON location (parentId, deleted)',
    'CREATE INDEX tap_project ON tap (projectId)',
    'CREATE INDEX tap_location ON tap (locationId, deleted, id)',
    'CREATE INDEX location_deleted ON location (deleted) WHERE deleted = 1',
    'CREATE INDEX tap_deleted ON tap (deleted) WHERE deleted = 1',
    'CREATE INDEX photo_tap ON photo (tapId)',
    'CREATE INDEX run_tap ON run (tapId, deleted, sortTimestamp, result)',
    "CREATE INDEX run_running ON run (result) WHERE result = 'running'",
    'CREATE INDEX run_deleted ON run (tapId, updatedAt) WHERE deleted = 1',
    'CREATE INDEX skip_tap ON skip (tapId, deleted, sortTimestamp)',
    'CREATE INDEX report_project ON report (projectId)',
    // The revived records whose descendants and ancestors have yet to be restored.
    `CREATE TABLE revival (
       id TEXT PRIMARY KEY NOT NULL, entity TEXT NOT NULL, deletedAt INTEGER NOT NULL)`,
    // One row. It lives here because the cursor must commit with the pulled records.
    `CREATE TABLE syncState (
       pullCursor TEXT, isPullIncomplete INTEGER NOT NULL, clockOffsetMs INTEGER NOT NULL,
       lastSyncAt INTEGER)`,
    'INSERT INTO syncState VALUES (NULL, 0, 0, NULL)',
  ],
];

// `wasSent` is 1 once the server may hold the row: it was pulled, or was part of a push request.
function createSyncedTable(table: string, columns: string): string[] {
  return [
    `CREATE TABLE ${table} (
       id TEXT PRIMARY KEY NOT NULL, updatedAt INTEGER NOT NULL, deleted INTEGER NOT NULL,
       isUnsynced INTEGER NOT NULL, wasSent INTEGER NOT NULL DEFAULT 0, ${columns})`,
    `CREATE INDEX ${table}_unsynced ON ${table} (isUnsynced) WHERE isUnsynced = 1`,
  ];
}

/** Applies the missing migrations in one transaction. */
export async function migrateDatabase(sql: SqlDatabase): Promise<void> {
  const [row] = await sql.query<{user_version: number}>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`database version must be at most ${MIGRATIONS.length}, got ${version}`);
  }
  if (version < MIGRATIONS.length) {
    const statements = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await sql.executeBatch(statements.map(statement => ({sql: statement})));
  }
}
