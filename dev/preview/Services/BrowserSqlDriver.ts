import {createStore, del, entries, set} from 'idb-keyval';
import debounce from 'lodash/debounce';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import {SqlJsDriver} from '../../Fakes/SqlJsDriver';

const SAVE_DELAY_MS = 150;
const MAX_SAVE_DELAY_MS = 1000;

/** Keeps the database files in IndexedDB, so they survive a reload. */
export async function createBrowserSqlDriver(): Promise<SqlJsDriver> {
  const fileStore = createStore('tap70-databases', 'files');
  const changedFileNames = new Set<string>();

  const saveChangedFiles = debounce(
    () => {
      for (const fileName of changedFileNames) {
        const bytes = driver.exportFile(fileName);
        void (bytes ? set(fileName, bytes, fileStore) : del(fileName, fileStore));
      }
      changedFileNames.clear();
    },
    SAVE_DELAY_MS,
    {maxWait: MAX_SAVE_DELAY_MS},
  );
  window.addEventListener('beforeunload', () => saveChangedFiles.flush());

  const driver: SqlJsDriver = new SqlJsDriver(
    await initSqlJs({locateFile: () => wasmUrl}),
    await entries<string, Uint8Array>(fileStore),
    fileName => {
      changedFileNames.add(fileName);
      saveChangedFiles();
    },
  );
  return driver;
}
