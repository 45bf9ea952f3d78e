import {createHash, randomUUID} from 'node:crypto';

import {COLUMNS} from '../../App/Database/Columns';
import {getRecordKey, MAX_CLOCK_SKEW_MS} from '../../App/Models/SyncRecords';
import type {ApiRecord, PullResponse, PushResponse, PushResult} from '../../App/Services/SyncApi';
import {Emitter} from '../Fakes/Emitter';

/** One user's records and files, under the rules of docs/api.md. */
export class InMemoryAccount {
  readonly files = new Map<string, Buffer>();
  /** Fires after a push has applied a record. */
  readonly changes = new Emitter<void>();

  // In cursor order, because a changed record is inserted anew.
  private readonly rows = new Map<string, {record: ApiRecord; cursorMs: number}>();
  private lastCursorMs = 0;

  constructor(
    readonly password: string,
    readonly userId: string = randomUUID(),
  ) {}

  get records(): ApiRecord[] {
    return [...this.rows.values()].map(row => row.record);
  }

  pushRecords(records: ApiRecord[]): PushResponse {
    const results = records.map(record => this.storeRecord(record));
    if (results.some(result => result.status === 'applied')) {
      this.changes.emit();
    }
    return {results, serverTime: new Date().toISOString()};
  }

  pullRecords(sinceMs: number, limit: number): PullResponse {
    const rows = [...this.rows.values()].filter(row => row.cursorMs > sinceMs);
    const page = rows.slice(0, limit);
    return {
      records: page.map(row => row.record),
      nextCursor: new Date(page.at(-1)?.cursorMs ?? sinceMs).toISOString(),
      hasMore: rows.length > limit,
      serverTime: new Date().toISOString(),
    };
  }

  /** Returns the `remoteKey`. */
  storeFile(content: Buffer): string {
    const remoteKey = createHash('sha256').update(content).digest('hex');
    this.files.set(remoteKey, content);
    return remoteKey;
  }

  private storeRecord(record: ApiRecord): PushResult {
    const {id, updatedAt, deleted} = record;
    const updatedAtMs = Date.parse(updatedAt);
    if (!(record.entity in COLUMNS) || Number.isNaN(updatedAtMs)) {
      const message = 'entity must be known, and updatedAt a timestamp';
      return {id, status: 'rejected', errorCode: 'invalidRecord', message};
    }
    if (updatedAtMs > Date.now() + MAX_CLOCK_SKEW_MS) {
      const message = `updatedAt: ${updatedAt} is more than 5 minutes after the server time`;
      return {id, status: 'rejected', errorCode: 'clockSkew', message};
    }
    const key = getRecordKey(record);
    const stored = this.rows.get(key)?.record;
    if (stored && Date.parse(stored.updatedAt) >= updatedAtMs) {
      return {id, status: 'stale', record: stored};
    }
    const isImmutable = stored?.entity === 'run' || stored?.entity === 'skip';
    this.lastCursorMs = Math.max(Date.now(), this.lastCursorMs + 1);
    this.rows.delete(key);
    this.rows.set(key, {
      record: isImmutable ? {...stored, updatedAt, deleted} : record,
      cursorMs: this.lastCursorMs,
    });
    return {id, status: 'applied'};
  }
}
