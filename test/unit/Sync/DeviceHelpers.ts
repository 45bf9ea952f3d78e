import {loadTapDeletion} from '../../../App/Database/DeletionRepository';
import {loadNextHistoryPosition} from '../../../App/Database/RunRepository';
import {
  buildLocationTree,
  findNode,
  flattenTree,
  listTapsInTreeOrder,
} from '../../../App/Models/LocationTree';
import {createDelete, createInsert} from '../../../App/Models/RecordChange';
import type {Tap} from '../../../App/Models/Records';
import {getTapStatus, groupHistoryByTap} from '../../../App/Models/TapStatus';
import type {SyncDevice} from '../../support/SyncDevice';
import {buildRun, buildSkip} from '../../support/SyncScenarios';

export const HOUR_MS = 3_600_000;

export type Result = 'passed' | 'failed' | 'skipped';

/** Positions the run or skip by the device's own clock, as the wizard does. Returns its id. */
export async function recordResult(device: SyncDevice, tapId: string, result: Result) {
  const position = await loadNextHistoryPosition(device.database, tapId);
  const insert =
    result === 'skipped'
      ? createInsert('skip', {...buildSkip(tapId), sortTimestamp: position.sortTimestamp})
      : createInsert('run', {...buildRun(tapId, result), ...position});
  await device.write(insert);
  return insert.id;
}

/** The changes that delete the location with all its descendants. */
export async function loadLocationDeletion(device: SyncDevice, projectId: string, id: string) {
  const contents = await device.loadProject(projectId);
  const node = contents && findNode(buildLocationTree(contents.locations, contents.taps), id);
  const nodes = flattenTree(node ? [node] : []);
  const tapIds = nodes.flatMap(({taps}) => taps.map(tap => tap.id));
  return [
    ...nodes.map(({location}) => createDelete('location', location.id)),
    ...(await loadTapDeletion(device.database, tapIds)),
  ];
}

/** The taps that the project's screens and report show, in tree order. */
export async function loadVisibleTaps(device: SyncDevice, projectId: string) {
  const contents = await device.loadProject(projectId);
  if (!contents) {
    return [];
  }
  const historyByTapId = groupHistoryByTap(contents.runs, contents.skips);
  return listTapsInTreeOrder(buildLocationTree(contents.locations, contents.taps)).map(({tap}) => ({
    id: tap.id,
    status: getTapStatus(historyByTapId.get(tap.id)),
  }));
}

export async function loadStatuses(device: SyncDevice, {projectId}: Pick<Tap, 'projectId'>) {
  return (await loadVisibleTaps(device, projectId)).map(tap => tap.status);
}
