import {createSelector} from '@reduxjs/toolkit';

import {buildLocationTree, listTapsInTreeOrder} from '../../Models/LocationTree';
import {countStatuses, getTapStatus, groupHistoryByTap} from '../../Models/TapStatus';
import type {RootState} from '../RootState';

export const selectOpenProjectId = (state: RootState) => state.openProject.projectId;
export const selectProjectContents = (state: RootState) => state.openProject.contents;
export const selectProject = (state: RootState) => state.openProject.contents?.project;

export const selectLoadStatus = (state: RootState, projectId: string) =>
  state.openProject.projectId === projectId ? state.openProject.status : 'loading';

export const selectIsArchived = (state: RootState) => selectProject(state)?.status === 'archived';

export const selectLocationTree = createSelector(
  [
    (state: RootState) => selectProjectContents(state)?.locations,
    (state: RootState) => selectProjectContents(state)?.taps,
  ],
  (locations = [], taps = []) => buildLocationTree(locations, taps),
);

/** The taps whose ancestors all exist, in tree order. */
export const selectOrderedTaps = createSelector([selectLocationTree], listTapsInTreeOrder);

export const selectTapsById = createSelector(
  [selectOrderedTaps],
  taps => new Map(taps.map(entry => [entry.tap.id, entry])),
);

export const selectHistoryByTapId = createSelector(
  [
    (state: RootState) => selectProjectContents(state)?.runs,
    (state: RootState) => selectProjectContents(state)?.skips,
  ],
  (runs = [], skips = []) => groupHistoryByTap(runs, skips),
);

/** Has one key for each tap of `selectOrderedTaps`, in the same order. */
export const selectStatusByTapId = createSelector(
  [selectOrderedTaps, selectHistoryByTapId],
  (taps, historyByTapId) =>
    new Map(taps.map(({tap}) => [tap.id, getTapStatus(historyByTapId.get(tap.id))])),
);

export const selectStatusCounts = createSelector([selectStatusByTapId], statusByTapId =>
  countStatuses([...statusByTapId.values()]),
);
