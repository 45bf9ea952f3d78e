import {createSelector} from '@reduxjs/toolkit';

import {countOpenTaps, getCompletionBlocker, listOpenTaps} from '../../Models/Completion';
import {estimateRemainingMs} from '../../Models/TimeEstimate';
import {countByLocation} from '../../Models/TreeRows';
import {
  selectLocationTree,
  selectOrderedTaps,
  selectProjectContents,
  selectStatusByTapId,
  selectStatusCounts,
} from '../OpenProject/Selectors';
import type {RootState} from '../RootState';
import {selectIsPullIncomplete} from '../Sync/Selectors';

export const selectCountsByLocationId = createSelector(
  [selectLocationTree, selectStatusByTapId],
  countByLocation,
);

export const selectRemainingMs = createSelector(
  [selectProjectContents, selectStatusCounts],
  (contents, counts) => estimateRemainingMs(contents?.runs ?? [], countOpenTaps(counts)),
);

/** The pending and failed taps in tree order. */
export const selectOpenTaps = createSelector(
  [selectOrderedTaps, selectStatusByTapId],
  listOpenTaps,
);

export const selectCompletionBlocker = (state: RootState) =>
  getCompletionBlocker(selectStatusCounts(state), selectIsPullIncomplete(state));
