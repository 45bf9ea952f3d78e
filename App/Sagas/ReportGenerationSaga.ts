import {call, put, select} from 'typed-redux-saga';
import {v4 as createUuid} from 'uuid';

import {loadReportSnapshot} from '../Database/ReportRepository';
import {getCorrectedNowMs} from '../Database/UserDatabase';
import {getReportPath} from '../Models/MediaPaths';
import {createInsert} from '../Models/RecordChange';
import type {Report} from '../Models/Records';
import {hasMissingImages} from '../Models/ReportOverview';
import {buildReportData, findMissingImages} from '../Reports/ReportData';
import {layOutReport, renderReportHtml} from '../Reports/ReportDocument';
import {computeResultsHash} from '../Reports/ResultsHash';
import {NoticeActions} from '../Stores/Notice/Actions';
import {ReportActions, type GenerateOptions, type GenerateResult} from '../Stores/Report/Actions';
import type {ReportGeneration} from '../Stores/Report/InitialState';
import {selectReportTarget} from '../Stores/Report/Selectors';
import type {Saga} from './Effects';
import {saveChanges} from './OpenProjectSaga';
import {loadReportAssets} from './ReportAssetsSaga';
import type {UserContext} from './UserContext';

export function* generateReport(
  context: UserContext,
  options: GenerateOptions,
): Saga<GenerateResult> {
  const {projectId} = options;
  try {
    const result = yield* printReport(context, options);
    yield* put(ReportActions.generationEnded({projectId}));
    return result;
  } catch (error) {
    context.services.crashReporter.recordError('app', error);
    yield* showGeneration(projectId, {step: 'failed'});
    return {status: 'notSaved'};
  }
}

function* printReport(
  context: UserContext,
  {projectId, language, allowsMissingData}: GenerateOptions,
): Saga<GenerateResult> {
  const {database, session} = context;
  const showProgress = (progress: number) =>
    showGeneration(projectId, {step: 'collecting', progress});

  yield* showProgress(0);
  const createdAt = yield* call(getCorrectedNowMs, database);
  const snapshot = yield* call(loadReportSnapshot, database, projectId, session.userId);
  if (!snapshot) {
    return {status: 'notSaved'};
  }
  // A pull can begin between the press and the read.
  if (snapshot.isPullIncomplete) {
    yield* put(NoticeActions.show({tone: 'neutral', messageKey: 'report.pullIncomplete'}));
    return {status: 'notSaved'};
  }

  const data = buildReportData(snapshot);
  const document = layOutReport(data, language, createdAt);
  const assets = yield* loadReportAssets(context, document, showProgress);
  const missingImages = findMissingImages(data, path => assets.base64ByPath.has(path));
  const isIssuerMissing = data.company === '' && data.technicianName === '';
  if ((isIssuerMissing || hasMissingImages(missingImages)) && !allowsMissingData) {
    return {status: 'needsConfirmation', isIssuerMissing, missingImages};
  }

  yield* showGeneration(projectId, {step: 'printing', pageCount: document.pages.length});
  yield* saveReport(context, renderReportHtml(document, assets), {
    id: createUuid(),
    projectId,
    createdAt,
    language,
    tapCount: data.counts.total,
    passedCount: data.counts.passed,
    resultsHash: computeResultsHash(data),
  });
  // The project's Report screen shows the new PDF itself.
  if ((yield* select(selectReportTarget))?.projectId !== projectId) {
    yield* put(NoticeActions.show({tone: 'positive', messageKey: 'report.generated'}));
  }
  return {status: 'saved'};
}

function* saveReport(
  context: UserContext,
  html: string,
  report: Omit<Report, 'fileUri' | 'remoteKey'>,
): Saga {
  const {fileStore, pdfGenerator} = context.services;
  const fileUri = getReportPath(context.session.userId, report.id);
  yield* call(async () => fileStore.importFile(await pdfGenerator.generatePdf(html), fileUri));
  try {
    const insert = createInsert('report', {...report, fileUri, remoteKey: null});
    yield* saveChanges(context, report.projectId, [insert]);
  } catch (error) {
    yield* call(() => fileStore.deletePath(fileUri));
    throw error;
  }
}

function* showGeneration(projectId: string, generation: ReportGeneration): Saga {
  yield* put(ReportActions.generationChanged({projectId, generation}));
}
