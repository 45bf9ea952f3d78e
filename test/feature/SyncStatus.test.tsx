import {screen} from '@testing-library/react-native';

import {writeRecords} from '../../App/Database/WriteRecords';
import {createDelete} from '../../App/Models/RecordChange';
import {systemClock} from '../../App/Services/Clock';
import {buildSampleProject, type SampleOptions} from '../../dev/SampleData/SampleProject';
import {forwardRequest} from '../support/Fakes/FakeNetwork';
import {advanceTime, press} from '../support/Interactions';
import {projectsPage} from '../support/Pages/ProjectsPage';
import {connectToServer, createTestServer} from '../support/SyncDevice';
import {containsRecord, failRequests} from '../support/SyncScenarios';
import {createTestDevice, startApp} from '../support/TestApp';
import {seedProject} from '../support/TestDatabase';

async function createConnectedDevice(...parameters: Parameters<typeof createTestDevice>) {
  const {server} = createTestServer();
  const device = await createTestDevice(...parameters);
  return {...device, server, network: connectToServer(device.services, server)};
}

describe('Settings', () => {
  it('shows that everything is synced, and when', async () => {
    await startApp(await createConnectedDevice());

    await press('Settings');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    expect(screen.getByText(/^Last sync: Today, \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('shows the waiting items while offline', async () => {
    const device = await createConnectedDevice();
    device.services.phone.isOnline = false;
    await seedProject(device.database);
    await startApp(device);

    await press('Settings');

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('6 items waiting to be sent')).toBeOnTheScreen();
  });

  it('syncs on "Sync now" although the phone reports no network', async () => {
    const device = await createConnectedDevice();
    const {phone} = device.services;
    phone.isOnline = false;
    await startApp(device);
    await press('Settings');
    // The link is back, and the app was not told.
    phone.isOnline = true;

    await press('Sync now');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('says so when "Sync now" fails', async () => {
    const device = await createConnectedDevice();
    const {store} = await startApp(device);
    await press('Settings');
    device.server.switches.forcedStatus = 503;

    await press('Sync now');

    expect(screen.getByText('The server has a problem')).toBeOnTheScreen();
    expect(store.getState().notice.latest?.messageKey).toBe('syncSummary.syncNowFailed');
  });

  it.each([
    [6, 1],
    [4, 0],
  ])('with a clock %d minutes ahead, shows %d notices', async (minutes, noticeCount) => {
    const getInstant = () => ({monotonicMs: 0, wallMs: Date.now() + minutes * 60_000});
    await startApp(await createConnectedDevice({clock: {...systemClock, getInstant}}));

    await press('Settings');

    expect(screen.queryAllByText("This phone's clock is ahead")).toHaveLength(noticeCount);
  });
});

describe('Projects while offline', () => {
  it('shows how many items are waiting', async () => {
    const device = await createConnectedDevice();
    device.services.phone.isOnline = false;
    await seedProject(device.database);

    await startApp(device);

    expect(screen.getByText('Offline · 6 items waiting')).toBeOnTheScreen();
  });

  it('shows no offline line when nothing is waiting', async () => {
    const device = await createConnectedDevice();
    device.services.phone.isOnline = false;

    await startApp(device);

    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('the first sync', () => {
  it('shows progress until it is done', async () => {
    const device = await createConnectedDevice();
    device.server.switches.delayMs = 1000;

    await startApp(device);
    expect(screen.getByText('Loading your projects…')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.queryByText('Loading your projects…')).toBeNull();
  });

  it('says that projects may be missing when it fails', async () => {
    const device = await createConnectedDevice();
    device.server.switches.isOffline = true;

    await startApp(device);

    expect(screen.getByText('Your projects are not fully loaded')).toBeOnTheScreen();
  });
});

describe('a failed item', () => {
  async function openFailedRun() {
    const device = await createConnectedDevice();
    const {runs} = await seedProject(device.database, {statuses: ['passed']});
    device.network.intercept = failRequests(422, containsRecord(runs[0]?.id ?? ''));
    await startApp(device);
    await press('1 item could not be synced');
    return device;
  }

  it('is listed by its name and location', async () => {
    await openFailedRun();

    expect(screen.getByText('Run at Washbasin')).toBeOnTheScreen();
    expect(screen.getByText('Room 101 · Care home Lindenhof')).toBeOnTheScreen();
  });

  it('is synced by its retry button', async () => {
    const {network} = await openFailedRun();
    network.intercept = forwardRequest;

    await press('Retry Run at Washbasin');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('a hidden run', () => {
  const options: SampleOptions = {statuses: ['passed']};
  const {project, taps} = buildSampleProject(options);

  async function openHiddenRun(entity: 'tap' | 'project') {
    const device = await createConnectedDevice();
    await seedProject(device.database, options);
    const id = entity === 'tap' ? (taps[0]?.id ?? '') : project.id;
    await writeRecords(device.database, null, [createDelete(entity, id)]);
    await startApp(device);
    await press('1 run belongs to a deleted tap');
  }

  it('counts in its project again after Restore', async () => {
    await openHiddenRun('tap');

    await press('Restore');
    await press('Back');

    expect(screen.getByRole('button', {name: /1 of 2 taps passed/})).toBeOnTheScreen();
  });

  it('asks before it restores a whole project', async () => {
    await openHiddenRun('project');

    await press('Restore');
    expect(screen.getByText('Restore the whole project?')).toBeOnTheScreen();
    await press('Restore');
    await press('Back');

    expect(projectsPage.queryCard(project.name)).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after Delete and then %s, leaves %d entries', async (answer, entryCount) => {
    await openHiddenRun('tap');

    await press('Delete');
    await press(answer);

    expect(screen.queryAllByRole('button', {name: 'Restore'})).toHaveLength(entryCount);
  });
});
