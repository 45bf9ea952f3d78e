import {createAction} from '@reduxjs/toolkit';

export const RecordActions = {
  /** A local write committed. `projectId` is null for the profile. */
  written: createAction<{projectId: string | null}>('records/written'),
  /** Sync changed records or downloaded their files. */
  pulled: createAction('records/pulled'),
};
