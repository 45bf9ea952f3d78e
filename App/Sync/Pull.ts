import {loadPullCursor, savePulledPage} from '../Database/PullRepository';
import {completeRevivals} from '../Database/RevivalRepository';
import {pullRecords} from '../Services/SyncApi';
import {measureClockOffset} from './ClockOffset';
import type {SyncContext} from './SyncContext';
import {decodeRecords} from './WireFormat';

export type PageOutcome = {changedCount: number; restoredCount: number; hasMore: boolean};

export async function pullNextPage(context: SyncContext, limit: number): Promise<PageOutcome> {
  const {database, services} = context;
  const since = await loadPullCursor(database);
  const page = await measureClockOffset(database.clock, () =>
    pullRecords(services.apiClient, context.session.token, {since, limit}),
  );
  const records = decodeRecords(page.records);
  const savedCount = await savePulledPage(database, {...page, records});
  const restoredCount = page.hasMore ? 0 : await completeRevivals(database);
  return {changedCount: savedCount + restoredCount, restoredCount, hasMore: page.hasMore};
}
