import {buffers, channel, type Channel} from 'redux-saga';
import {call, delay, fork, put, select, takeEvery, takeLatest} from 'typed-redux-saga';

import {loadReportSnapshot} from '../Database/ReportRepository';
import {selectRecord} from '../Database/SelectRecords';
import {buildReportData, findMissingImages} from '../Reports/ReportData';
import {computeResultsHash} from '../Reports/ResultsHash';
import {buildShareDetails} from '../Reports/ShareDetails';
import {NoticeActions} from '../Stores/Notice/Actions';
import {selectProjectContents} from '../Stores/OpenProject/Selectors';
import {RecordActions} from '../Stores/Records/Actions';
import {ReportActions, type ShareOptions} from '../Stores/Report/Actions';
import {selectReportTarget} from '../Stores/Report/Selectors';
import {takeRequest, type Saga} from './Effects';
import {generateReport} from './ReportGenerationSaga';
import {processPreviewJobs, type PreviewJob} from './ReportPreviewSaga';
import type {UserContext} from './UserContext';

// iOS presents the share sheet on the topmost view controller, and a closing dialog would take it along.
const DIALOG_DISMISSAL_MS = 400;

export function* watchReport(context: UserContext): Saga {
  // Only the latest waiting job matters.
  const previewJobs = channel<PreviewJob>(buffers.sliding(1));
  yield* fork(processPreviewJobs, context, previewJobs);
  yield* takeEvery(ReportActions.close, () => previewJobs.put({type: 'discard'}));
  yield* takeLatest(
    [ReportActions.open, ReportActions.close, RecordActions.written, RecordActions.pulled],
    () => reloadOverview(context, previewJobs),
  );
  yield* takeRequest(context.services, ReportActions.generate, options =>
    generateReport(context, options),
  );
  yield* takeRequest(context.services, ReportActions.share, options =>
    shareReport(context, options),
  );
}

function* reloadOverview(
  {database, services, session}: UserContext,
  previewJobs: Channel<PreviewJob>,
): Saga {
  const target = yield* select(selectReportTarget);
  if (!target) {
    return;
  }
  try {
    const snapshot = yield* call(loadReportSnapshot, database, target.projectId, session.userId);
    if (!snapshot) {
      yield* put(ReportActions.loadFailed());
      return;
    }
    const data = buildReportData(snapshot);
    const resultsHash = computeResultsHash(data);
    const reports = snapshot.reports.map(report => ({
      ...report,
      viewUri: report.fileUri && services.fileStore.getUri(report.fileUri),
      isOutdated: report.resultsHash !== resultsHash,
    }));
    yield* put(
      ReportActions.loaded({
        reports,
        missingImages: findMissingImages(data),
        isProfileIncomplete: data.company === '' || data.technicianName === '',
      }),
    );
    previewJobs.put({type: 'print', target, data});
  } catch (error) {
    services.crashReporter.recordError('database', error);
    yield* put(ReportActions.loadFailed());
  }
}

function* shareReport(
  {database, services}: UserContext,
  {reportId, isAfterDialog}: ShareOptions,
): Saga {
  if (isAfterDialog) {
    yield* delay(DIALOG_DISMISSAL_MS);
  }
  try {
    const report = yield* call(() => selectRecord(database, 'report', reportId));
    const contents = yield* select(selectProjectContents);
    if (!report?.fileUri || contents?.project.id !== report.projectId) {
      throw new Error(`report ${reportId} must have a file and belong to the open project`);
    }
    const request = {path: report.fileUri, ...buildShareDetails(contents, report)};
    yield* call(() => services.shareSheet.sharePdf(request));
  } catch (error) {
    services.crashReporter.recordError('app', error);
    yield* put(NoticeActions.show({tone: 'negative', messageKey: 'report.shareFailed'}));
  }
}
