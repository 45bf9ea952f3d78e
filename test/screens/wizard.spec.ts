import type {Page} from '@playwright/test';

import {createUpdate} from '../../App/Models/RecordChange';
import type {SampleOptions} from '../../dev/SampleData/SampleProject';
import {captureScreen} from '../browser/captureScreen';
import {
  getButton,
  navigateTo,
  openSignedIn,
  seedProject,
  seedRecords,
  test,
} from '../browser/Preview';
import {
  advanceRunClock,
  connectProbeFromWizard,
  measureTap,
  setProbeScript,
  startMeasuring,
} from '../browser/Wizard';

async function openWizard(page: Page, options: SampleOptions = {tapCount: 240}) {
  await openSignedIn(page);
  const sample = await seedProject(page, options);
  await navigateTo(page, 'RunWizard', {projectId: sample.project.id});
  return sample;
}

async function setStorageFull(page: Page, isFull: boolean) {
  await page.evaluate(value => (window.preview.sqlDriver.isStorageFull = value), isFull);
}

test('a passing tap', async ({page, t}) => {
  await openWizard(page, {tapCount: 240, statuses: Array(153).fill('passed')});
  await captureScreen(page, 'wizard-01-no-probe');
  await connectProbeFromWizard(page, t);
  await page.getByRole('checkbox').nth(0).check();
  await page.getByRole('checkbox').nth(1).check();
  await captureScreen(page, 'wizard-02-checklist');
  await setProbeScript(page, 'warmUp');
  await startMeasuring(page, t);
  await advanceRunClock(page, 13);
  await captureScreen(page, 'wizard-03-waiting');
  await advanceRunClock(page, 118);
  await captureScreen(page, 'wizard-04-logging');
  await getButton(page, t('wizard.stop.action')).click();
  await captureScreen(page, 'wizard-05-stop');
  await advanceRunClock(page, 80);
  await captureScreen(page, 'wizard-06-passed');
  await getButton(page, t('wizard.result.note')).click();
  await page.getByRole('textbox').fill('Aerator replaced, it was calcified.');
  await captureScreen(page, 'wizard-07-note');
  await getButton(page, t('common.save')).click();
  await getButton(page, t('wizard.result.retry')).click();
  await captureScreen(page, 'wizard-08-retry-passed');
});

test('failing taps', async ({page, t}) => {
  await openWizard(page);
  await connectProbeFromWizard(page, t);
  await measureTap(page, 'belowThreshold', t);
  await captureScreen(page, 'wizard-09-below-threshold');
  await getButton(page, t('wizard.result.retry')).click();
  await setProbeScript(page, 'disconnect');
  await startMeasuring(page, t);
  await advanceRunClock(page, 94);
  await captureScreen(page, 'wizard-10-disconnected');
  await advanceRunClock(page, 30);
  await captureScreen(page, 'wizard-11-signal-lost');
  await getButton(page, t('wizard.result.retry')).click();
  await setProbeScript(page, 'heatingTimeout');
  await startMeasuring(page, t);
  await advanceRunClock(page, 901);
  await captureScreen(page, 'wizard-12-heating-timeout');
  await getButton(page, t('wizard.skip.action')).click();
  await getButton(page, t('wizard.skip.noAccess')).click();
  await captureScreen(page, 'wizard-13-skip');
});

test('the automatic retry, a full storage and a killed app', async ({page, t}) => {
  const {taps, locations} = await openWizard(page);
  await connectProbeFromWizard(page, t);
  await seedRecords(page, [
    createUpdate('tap', taps[1].id, {
      label: 'Waschtisch im barrierefreien Pflegebad, links am Fenster',
    }),
    createUpdate('location', locations[0].id, {name: 'Erweiterungsbau Süd mit Tagespflege'}),
  ]);
  await setProbeScript(page, 'slowCrossing');
  await startMeasuring(page, t);
  await advanceRunClock(page, 13);
  await captureScreen(page, 'wizard-14-automatic-retry');
  await advanceRunClock(page, 30);
  await setStorageFull(page, true);
  await advanceRunClock(page, 180);
  await captureScreen(page, 'wizard-15-not-saved');
  await setStorageFull(page, false);
  await getButton(page, t('wizard.unsaved.action')).click();
  await getButton(page, t('wizard.result.next')).click();
  await setProbeScript(page, 'pass');
  await startMeasuring(page, t);
  await advanceRunClock(page, 45);
  await captureScreen(page, 'wizard-16-long-names');
  await page.reload();
  await page.getByText(t('wizard.interrupted.title')).waitFor();
  await captureScreen(page, 'wizard-17-interrupted');
});

test('the summary', async ({page, t}) => {
  await openWizard(page, {
    tapCount: 6,
    statuses: ['passed', 'failed', 'passed', 'skipped', 'passed'],
  });
  await getButton(page, t('wizard.checklist.later')).click();
  await captureScreen(page, 'wizard-18-summary');
  await getButton(page, t('wizard.summary.back')).click();
  const {project} = await seedProject(page, {
    project: {name: 'Done'},
    statuses: ['passed', 'passed'],
  });
  await navigateTo(page, 'RunWizard', {projectId: project.id});
  await captureScreen(page, 'wizard-19-summary-all-passed');
});
