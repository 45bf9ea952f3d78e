import {createAction} from '@reduxjs/toolkit';

import type {CameraPermission} from '../../Models/CameraPermission';
import type {TapFormValues} from '../../Models/TapForm';
import {createRequest} from '../Request';
import type {TapDetails} from './InitialState';

export type TapReference = {projectId: string; tapId: string};

export type LibraryImportResult = 'added' | 'notAdded' | 'denied';

export const TapActions = {
  /** Loads the tap's photos and readings, and keeps them current until another tap is opened. */
  open: createAction<string>('tap/open'),
  loaded: createAction<{tapId: string; details: TapDetails}>('tap/loaded'),
  loadFailed: createAction<{tapId: string}>('tap/loadFailed'),

  /** Answers with the new tap's id. */
  create: createRequest<{projectId: string; values: TapFormValues}, string>('tap/create'),
  update: createRequest<TapReference & {values: Partial<TapFormValues>}>('tap/update'),
  delete: createRequest<TapReference>('tap/delete'),

  requestCameraAccess: createRequest<void, CameraPermission>('tap/requestCameraAccess'),
  /** Answers whether the photo was added. */
  addCameraPhoto: createRequest<TapReference & {uri: string}, boolean>('tap/addCameraPhoto'),
  addLibraryPhotos: createRequest<TapReference, LibraryImportResult>('tap/addLibraryPhotos'),
  deletePhoto: createRequest<{projectId: string; photoId: string}>('tap/deletePhoto'),
};
