import chunk from 'lodash/chunk';
import moment from 'moment';
import {call, delay, put, select, takeEvery, takeLatest} from 'typed-redux-saga';

import {hasArchivedProjects, loadProgress, loadProjects} from '../Database/ProjectListRepository';
import {selectRecord} from '../Database/SelectRecords';
import {PhoneActions} from '../Stores/Phone/Actions';
import {ProjectListActions, type ListSummary} from '../Stores/ProjectList/Actions';
import {selectProjectTab} from '../Stores/ProjectList/Selectors';
import {RecordActions} from '../Stores/Records/Actions';
import type {Saga} from './Effects';
import type {UserContext} from './UserContext';

// About one screen of cards. The list appears once the first page is counted.
const PAGE_SIZE = 6;

export function* watchProjectList(context: UserContext): Saga {
  yield* takeLatest(
    [ProjectListActions.openTab, RecordActions.pulled, isReturnToForeground],
    function* () {
      yield* catchLoadError(context, reloadList(context));
    },
  );
  yield* takeEvery(RecordActions.written, function* ({payload: {projectId}}) {
    if (projectId !== null) {
      yield* catchLoadError(context, reloadProject(context, projectId));
    }
  });
}

// The day may have changed, which the cards' relative dates depend on.
function isReturnToForeground(action: {type: string}): boolean {
  return PhoneActions.foregroundChanged.match(action) && action.payload;
}

function* reloadList(context: UserContext): Saga {
  const projects = yield* call(loadProjects, context.database, yield* select(selectProjectTab));
  const projectIds = projects.map(project => project.id);
  const [firstPage = [], ...laterPages] = chunk(projectIds, PAGE_SIZE);
  const summary = yield* call(loadSummary, context, firstPage);
  yield* put(ProjectListActions.loaded({...summary, projects}));
  for (const page of laterPages) {
    // Lets rendering and touch events run between pages.
    yield* delay(0);
    const progressById = yield* call(loadProgress, context.database, page);
    yield* put(ProjectListActions.progressLoaded(progressById));
  }
}

function* reloadProject(context: UserContext, projectId: string): Saga {
  const project = yield* call(() => selectRecord(context.database, 'project', projectId));
  const summary = yield* call(loadSummary, context, [projectId]);
  yield* put(ProjectListActions.projectLoaded({...summary, projectId, project}));
}

async function loadSummary({database}: UserContext, projectIds: string[]): Promise<ListSummary> {
  const [progressById, hasArchive] = await Promise.all([
    loadProgress(database, projectIds),
    hasArchivedProjects(database),
  ]);
  return {
    progressById,
    hasArchivedProjects: hasArchive,
    startOfTodayMs: moment(database.clock.getInstant().wallMs).startOf('day').valueOf(),
  };
}

function* catchLoadError({services}: UserContext, load: Saga): Saga {
  try {
    yield* load;
  } catch (error) {
    services.crashReporter.recordError('database', error);
    yield* put(ProjectListActions.loadFailed());
  }
}
