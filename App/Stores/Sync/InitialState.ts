export type SyncState = {
  waitingCount: number;
  isPullIncomplete: boolean;
  /** The only persisted key. */
  queueByUserId: Record<string, object>;
};

export const INITIAL_SYNC_STATE: SyncState = {
  waitingCount: 0,
  isPullIncomplete: false,
  queueByUserId: {},
};
