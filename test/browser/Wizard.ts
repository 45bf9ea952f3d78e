import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {i18n} from '../../App/Localization';
import {SYSTEM_ITEMS, TAP_ITEMS} from '../../App/Models/Checklist';
import type {ProbeScriptId} from '../../dev/Probe/ProbeScripts';
import {SIMULATED_PROBE} from '../../dev/Probe/ScriptedProbeClient';
import {getButton} from './Preview';

const ENGLISH = i18n.getFixedT('en');

/** Pauses the run clock, so that only `advanceRunClock` produces readings. */
export async function setProbeScript(page: Page, scriptId: ProbeScriptId) {
  await page.evaluate(id => {
    window.preview.probeSimulation.setSpeed(0);
    window.preview.probeSimulation.setScript(id);
  }, scriptId);
}

export async function advanceRunClock(page: Page, seconds: number) {
  await page.evaluate(async count => {
    for (let second = 0; second < count; second += 1) {
      window.preview.probeSimulation.runClock.advance(1000);
      await Promise.resolve();
    }
  }, seconds);
}

/** From the wizard's checklist through the Device screen and back. */
export async function connectProbeFromWizard(page: Page, t: TFunction = ENGLISH) {
  await getButton(page, t('wizard.probe.connect')).click();
  await getButton(page, new RegExp(`^${SIMULATED_PROBE.name},`)).click();
  await page.waitForFunction(() => window.preview.store.getState().probe.connectedProbe !== null);
  await getButton(page, t('common.back')).click();
}

/** Checks the open checklist items, starts, and waits for the Waiting step. */
export async function startMeasuring(page: Page, t: TFunction = ENGLISH) {
  for (const item of [...SYSTEM_ITEMS, ...TAP_ITEMS]) {
    await page.getByRole('checkbox', {name: t(`wizard.checklist.${item}.title`)}).check();
  }
  await getButton(page, t('wizard.checklist.start')).click();
  await page.getByText(t('wizard.waiting.prompt')).waitFor();
}

/** From the checklist to the Result step. */
export async function measureTap(page: Page, scriptId: ProbeScriptId, t: TFunction = ENGLISH) {
  await setProbeScript(page, scriptId);
  await startMeasuring(page, t);
  await advanceRunClock(page, 240);
}
