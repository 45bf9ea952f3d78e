import {screen} from '@testing-library/react-native';

import {selectRecords} from '../../../App/Database/SelectRecords';
import type {SampleOptions} from '../../../dev/SampleData/SampleProject';
import {press} from '../Interactions';
import {createTestDevice, startApp, type TestApp} from '../TestApp';
import {seedProject} from '../TestDatabase';
import {connectProbe, streamReadings} from './ProbePage';

export const SYSTEM_ITEMS = ['Circulation pump set', 'Storage at least 70 °C'];
export const TAP_ITEMS = ['Aerator removed', 'Probe placed in the stream'];

export function repeatReading(tempC: number, count: number): number[] {
  return Array(count).fill(tempC);
}

/** Starts the app with a project and a connected probe, on Project detail. */
export async function startOnProject(options?: SampleOptions) {
  const device = await createTestDevice();
  const sample = await seedProject(device.database, options);
  const app = await startApp(device);
  await connectProbe(app);
  await press(new RegExp(`^${sample.project.name}`));
  return {...app, sample};
}

export async function startOnChecklist(options?: SampleOptions) {
  const app = await startOnProject(options);
  await press('Start disinfection run');
  return app;
}

export async function startOnWaiting(options?: SampleOptions) {
  const app = await startOnChecklist(options);
  await startMeasuring();
  return app;
}

export async function startOnLogging(options?: SampleOptions) {
  const app = await startOnWaiting(options);
  await streamReadings(app, [70]);
  return app;
}

export function getCheckedItems() {
  return screen
    .queryAllByRole('checkbox', {checked: true})
    .map(item => item.props.accessibilityLabel);
}

export async function checkItems(items: string[]) {
  for (const item of items) {
    await press(item, 'checkbox');
  }
}

/** Checks the open checklist items and starts. */
export async function startMeasuring() {
  const checkedItems = getCheckedItems();
  await checkItems([...SYSTEM_ITEMS, ...TAP_ITEMS].filter(item => !checkedItems.includes(item)));
  await press('Start measuring');
}

/** From the checklist to a passed result. */
export async function passTap(app: TestApp) {
  await startMeasuring();
  await streamReadings(app, repeatReading(72, 181));
}

/** From the checklist to a belowThreshold result without an automatic retry. */
export async function failTap(app: TestApp) {
  await startMeasuring();
  await streamReadings(app, [72, 72, 65]);
}

export function loadRuns({database}: Pick<TestApp, 'database'>) {
  return selectRecords(database, 'run', '1 ORDER BY sortTimestamp');
}
