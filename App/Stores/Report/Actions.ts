import {createAction} from '@reduxjs/toolkit';

import type {MissingImages, ReportOverview} from '../../Models/ReportOverview';
import {createRequest} from '../Request';
import type {ReportGeneration, ReportPreview, ReportTarget} from './InitialState';

export type GenerateOptions = ReportTarget & {allowsMissingData: boolean};

export type GenerateResult =
  | {status: 'saved' | 'notSaved'}
  | {status: 'needsConfirmation'; isIssuerMissing: boolean; missingImages: MissingImages};

export type ShareOptions = {reportId: string; isAfterDialog: boolean};

export const ReportActions = {
  /** Also changes the language, and retries after a failed load or preview. */
  open: createAction<ReportTarget>('report/open'),
  close: createAction('report/close'),
  loaded: createAction<ReportOverview>('report/loaded'),
  loadFailed: createAction('report/loadFailed'),
  previewChanged: createAction<{target: ReportTarget; preview: ReportPreview}>(
    'report/previewChanged',
  ),
  generate: createRequest<GenerateOptions, GenerateResult>('report/generate'),
  generationChanged: createAction<{projectId: string; generation: ReportGeneration}>(
    'report/generationChanged',
  ),
  generationEnded: createAction<{projectId: string}>('report/generationEnded'),
  share: createRequest<ShareOptions>('report/share'),
};
