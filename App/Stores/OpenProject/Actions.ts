import {createAction} from '@reduxjs/toolkit';

import type {ContentsPatch} from '../../Models/ContentsPatch';
import type {ProjectContents} from '../../Models/Records';

export const OpenProjectActions = {
  open: createAction<string>('openProject/open'),
  loaded: createAction<{projectId: string; contents: ProjectContents | null}>('openProject/loaded'),
  patched: createAction<ContentsPatch>('openProject/patched'),
  loadFailed: createAction<{projectId: string}>('openProject/loadFailed'),
};
