import {loadPullCursor, savePulledPage} from '../Database/PullRepository';
import {pullRecords} from '../Services/SyncApi';
import {measureClockOffset} from './ClockOffset';
import type {SyncContext} from './SyncContext';
import {decodeRecords} from './WireFormat';

export type PageOutcome = {changedCount: number; hasMore: boolean};

export async function pullNextPage(context: SyncContext, limit: number): Promise<PageOutcome> {
  const {database, services} = context;
  const since = await loadPullCursor(database);
  const page = await measureClockOffset(database.clock, () =>
    pullRecords(services.apiClient, context.session.token, {since, limit}),
  );
  const records = decodeRecords(page.records);
  return {changedCount: await savePulledPage(database, {...page, records}), hasMore: page.hasMore};
}
