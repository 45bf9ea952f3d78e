import type {Channel} from 'redux-saga';
import {call, put, take} from 'typed-redux-saga';
import {v4 as createUuid} from 'uuid';

import {getUserDirectory} from '../Models/MediaPaths';
import type {ReportData} from '../Reports/ReportData';
import {layOutReport, renderReportHtml} from '../Reports/ReportDocument';
import {ReportActions} from '../Stores/Report/Actions';
import type {ReportTarget} from '../Stores/Report/InitialState';
import {deleteUnusedFile} from './DeleteUnusedFile';
import type {Saga} from './Effects';
import {loadReportAssets} from './ReportAssetsSaga';
import type {UserContext} from './UserContext';

export const MAX_PREVIEW_PAGE_COUNT = 5;

type PrintJob = {type: 'print'; target: ReportTarget; data: ReportData};
export type PreviewJob = PrintJob | {type: 'discard'};

type PreviewFile = {html: string; path: string};

/** Runs one job at a time and cancels none, since an abandoned print would leave its file behind. */
export function* processPreviewJobs(context: UserContext, jobs: Channel<PreviewJob>): Saga {
  let file: PreviewFile | null = null;
  // Removes the preview of an app that was killed on the Report screen.
  yield* call(deleteUnusedFile, context.services, getPreviewDirectory(context));
  while (true) {
    const job = yield* take(jobs);
    if (job.type === 'print') {
      file = yield* showPreview(context, job, file);
    } else {
      file = null;
      yield* call(deleteUnusedFile, context.services, getPreviewDirectory(context));
    }
  }
}

/** Returns the file to keep. Unchanged pages are not printed again, so the view keeps its position. */
function* showPreview(
  context: UserContext,
  {target, data}: PrintJob,
  previousFile: PreviewFile | null,
): Saga<PreviewFile | null> {
  const {fileStore, crashReporter} = context.services;
  try {
    const document = layOutReport(data, target.language, null);
    const excerpt = {...document, pages: document.pages.slice(0, MAX_PREVIEW_PAGE_COUNT)};
    const html = renderReportHtml(excerpt, yield* loadReportAssets(context, excerpt));
    const file = previousFile?.html === html ? previousFile : yield* printPreview(context, html);
    const preview = {
      status: 'ready' as const,
      uri: fileStore.getUri(file.path),
      shownPageCount: excerpt.pages.length,
      pageCount: document.pages.length,
    };
    yield* put(ReportActions.previewChanged({target, preview}));
    if (previousFile && previousFile !== file) {
      yield* call(deleteUnusedFile, context.services, previousFile.path);
    }
    return file;
  } catch (error) {
    crashReporter.recordError('app', error);
    yield* put(ReportActions.previewChanged({target, preview: {status: 'error'}}));
    return previousFile;
  }
}

function* printPreview(context: UserContext, html: string): Saga<PreviewFile> {
  const {fileStore, pdfGenerator} = context.services;
  // A new name each time, because the PDF view reloads only when its URI changes.
  const path = `${getPreviewDirectory(context)}/${createUuid()}.pdf`;
  yield* call(async () => fileStore.importFile(await pdfGenerator.generatePdf(html), path));
  return {html, path};
}

function getPreviewDirectory({session}: UserContext): string {
  return `${getUserDirectory(session.userId)}/report-preview`;
}
