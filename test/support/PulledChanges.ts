import {act} from '@testing-library/react-native';

import type {UserDatabase} from '../../App/Database/UserDatabase';
import {writeRecords} from '../../App/Database/WriteRecords';
import type {RecordChange} from '../../App/Models/RecordChange';
import {RecordActions} from '../../App/Stores/Records/Actions';
import {advanceTime} from './Interactions';
import type {TestApp} from './TestApp';

/** Writes `changes` to the database and reloads the screens, as a pull does. */
export async function applyPulledChanges({database, store}: TestApp, changes: RecordChange[]) {
  await writeRecords(database, null, changes);
  act(() => {
    store.dispatch(RecordActions.pulled());
  });
  await advanceTime(0);
}

/** Triggers no reload, so a running app does not notice until it next reads the sync state. */
export function markPullIncomplete(database: UserDatabase) {
  return database.sql.executeBatch([{sql: 'UPDATE syncState SET isPullIncomplete = 1'}]);
}
