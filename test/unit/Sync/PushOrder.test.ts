import {savePulledPage} from '../../../App/Database/PullRepository';
import {buildLocationTree, listTapsInTreeOrder} from '../../../App/Models/LocationTree';
import {createDelete, createInsert, createUpdate} from '../../../App/Models/RecordChange';
import type {Location} from '../../../App/Models/Records';
import {getTapStatus, groupHistoryByTap} from '../../../App/Models/TapStatus';
import {decodeRecords} from '../../../App/Sync/WireFormat';
import {buildSampleProject, createSampleInserts} from '../../../dev/SampleData/SampleProject';
import {waitForSync, type SyncDevice} from '../../support/SyncDevice';
import {
  buildRun,
  buildSkip,
  createProjectDeletes,
  getPushedRecords,
  isBatch,
  startSyncedDevices,
  installFakeTimers,
} from '../../support/SyncScenarios';

const MINUTE_MS = 60_000;

installFakeTimers();

async function describeProject(device: SyncDevice, projectId: string) {
  const contents = await device.loadProject(projectId);
  if (!contents) {
    return 'absent';
  }
  const historyByTapId = groupHistoryByTap(contents.runs, contents.skips);
  const statuses = listTapsInTreeOrder(buildLocationTree(contents.locations, contents.taps)).map(
    ({tap}) => getTapStatus(historyByTapId.get(tap.id)),
  );
  return `${contents.project.status}: ${statuses.join(' ')}`;
}

/** Each different state that the offline `reader` would show if the push ended after any record. */
async function listVisibleStates(writer: SyncDevice, reader: SyncDevice, projectId: string) {
  await reader.setOnline(false);
  await writer.setOnline(true);
  const states = new Set([await describeProject(reader, projectId)]);
  const page = {nextCursor: '', hasMore: false, serverTimeMs: 0, clockOffsetMs: 0};
  for (const record of decodeRecords(writer.network.requests.flatMap(getPushedRecords))) {
    await savePulledPage(reader.database, {...page, records: [record]});
    states.add(await describeProject(reader, projectId));
  }
  return [...states];
}

async function startOffline(...parameters: Parameters<typeof startSyncedDevices>) {
  const devices = await startSyncedDevices(...parameters);
  await devices.site.setOnline(false);
  return devices;
}

it.each([
  ['failed', (tapId: string) => createInsert('run', buildRun(tapId, 'failed'))],
  ['skipped', (tapId: string) => createInsert('skip', buildSkip(tapId))],
])('never shows a pass of a tap that was %s afterwards', async (status, createLaterResult) => {
  const {site, office, tap} = await startOffline({tapCount: 1});
  const pass = buildRun(tap.id, 'passed', Date.now() - 10 * MINUTE_MS);

  await site.write(createInsert('run', pass), createLaterResult(tap.id));

  expect(await listVisibleStates(site, office, tap.projectId)).toEqual([
    'active: pending',
    `active: ${status}`,
  ]);
});

it('shows a new project only when it is whole', async () => {
  const {site, office} = await startOffline();
  const sample = buildSampleProject({project: {name: 'New'}, tapCount: 3, statuses: ['passed']});

  await site.write(...createSampleInserts(sample));

  expect(await listVisibleStates(site, office, sample.project.id)).toEqual([
    'absent',
    'active: passed pending pending',
  ]);
});

it('shows a new open tap before the last pass', async () => {
  const {site, office, tap} = await startOffline({tapCount: 1});

  await site.write(
    createInsert('run', buildRun(tap.id, 'passed')),
    createInsert('tap', {...tap, id: crypto.randomUUID(), sortIndex: 1}),
  );

  expect(await listVisibleStates(site, office, tap.projectId)).not.toContain('active: passed');
});

it('keeps a failed tap visible that has moved to a new location', async () => {
  const {site, office, sample, tap} = await startOffline({statuses: ['failed', 'passed']});
  const room = {...(sample.locations.at(-1) as Location), id: crypto.randomUUID()};

  await site.write(
    createInsert('location', room),
    createUpdate('tap', tap.id, {locationId: room.id}),
  );

  expect(await listVisibleStates(site, office, tap.projectId)).not.toContain('active: passed');
});

it('shows a project as completed only with its runs', async () => {
  const {site, office, tap} = await startOffline({tapCount: 1});

  await site.write(
    createUpdate('project', tap.projectId, {status: 'completed'}),
    createInsert('run', buildRun(tap.id, 'passed')),
  );

  expect(await listVisibleStates(site, office, tap.projectId)).not.toContain('completed: pending');
});

it('removes a tap before its failed run', async () => {
  const {site, office, tap} = await startSyncedDevices({tapCount: 1, statuses: ['passed']});
  const failure = buildRun(tap.id, 'failed');
  await office.write(createInsert('run', failure));
  await waitForSync();
  await site.setOnline(false);

  await site.write(createDelete('run', failure.id), createDelete('tap', tap.id));

  expect(await listVisibleStates(site, office, tap.projectId)).not.toContain('active: passed');
});

it('removes a project before its open taps', async () => {
  const {site, office, sample} = await startOffline({statuses: ['pending', 'passed']});

  await site.write(...createProjectDeletes(sample));

  expect(await listVisibleStates(site, office, sample.project.id)).toEqual([
    'active: pending passed',
    'absent',
  ]);
});

it('restamps a failure from a wrong clock before it sends the earlier pass', async () => {
  const {account, site, tap} = await startOffline();
  await site.write(createInsert('run', buildRun(tap.id, 'passed', Date.now() - 10 * MINUTE_MS)));
  site.clockErrorMs = 60 * MINUTE_MS;
  await site.write(createInsert('run', buildRun(tap.id, 'failed')));

  await site.setOnline(true);

  expect(account.records.filter(record => record.entity === 'run')).toMatchObject([
    {result: 'failed'},
    {result: 'passed'},
  ]);
});

it('keeps each batch near 256 KB', async () => {
  const {site, tap} = await startOffline();
  const runs = Array.from({length: 400}, () => buildRun(tap.id, 'passed'));
  await site.write(...runs.map(run => createInsert('run', run)));

  await site.setOnline(true);

  const sizes = site.network.requests.filter(isBatch).map(({body}) => JSON.stringify(body).length);
  expect(Math.max(...sizes)).toBeLessThan(280 * 1024);
  expect(site.status.waitingCount).toBe(0);
});
