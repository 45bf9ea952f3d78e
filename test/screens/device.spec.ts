import type {Page} from '@playwright/test';
import type {UnknownAction} from '@reduxjs/toolkit';
import kebabCase from 'lodash/kebabCase';

import {SCAN_DURATION_MS} from '../../App/Sagas/ProbeScanSaga';
import {ProbeActions} from '../../App/Stores/Probe/Actions';
import {SIMULATED_PROBE, type ScriptedProbeClient} from '../../dev/Probe/ScriptedProbeClient';
import {captureScreen} from '../browser/captureScreen';
import {expect, getButton, navigateTo, openSignedIn, test} from '../browser/Preview';

const PROBE_ROW_PATTERN = new RegExp(`^${SIMULATED_PROBE.name},`);

test.beforeEach(async ({page}) => {
  await page.clock.install();
  await openSignedIn(page);
  await page.evaluate(() => {
    window.preview.probeSimulation.setScript(null);
    window.preview.probeSimulation.setSpeed(0);
  });
});

function configureProbe(page: Page, settings: Partial<ScriptedProbeClient>) {
  return page.evaluate(
    values => void Object.assign(window.preview.probeSimulation.probeClient, values),
    settings,
  );
}

function emitReading(page: Page, tempC: number) {
  return page.evaluate(
    value => window.preview.probeSimulation.probeClient.emitReading(value),
    tempC,
  );
}

test('connecting', async ({page, t}) => {
  await navigateTo(page, 'Device');
  await captureScreen(page, 'device-list');

  await configureProbe(page, {connectDurationMs: 60_000, isConnectFailing: true});
  await getButton(page, PROBE_ROW_PATTERN).click();
  await captureScreen(page, 'device-connecting');

  await page.clock.fastForward(60_000);
  await captureScreen(page, 'device-connect-failed');

  await configureProbe(page, {connectDurationMs: 0, isConnectFailing: false});
  await getButton(page, t('common.tryAgain')).click();
  await captureScreen(page, 'device-no-reading-yet');

  await emitReading(page, 21.4);
  await captureScreen(page, 'device-connected');

  await page.evaluate(() => window.preview.probeSimulation.runClock.advance(6000));
  await captureScreen(page, 'device-stale');

  await configureProbe(page, {isConnectFailing: true});
  await page.evaluate(() => window.preview.probeSimulation.probeClient.dropConnection());
  await expect(page.getByText(t('device.reconnectingHint'))).toBeVisible();
  await captureScreen(page, 'device-reconnecting');
});

test('a probe with long texts, a low battery and a sensor error', async ({page}) => {
  const probe = {
    ...SIMULATED_PROBE,
    name: 'D24061187 ThermaQ Blue Wireless Thermometer',
    firmware: 'v2.13.0-build.4471',
    serial: 'D24061187-0042-EU',
  };
  await configureProbe(page, {nearbyProbes: [{probe, rssiDbm: -72}], isBatteryLow: true});
  await navigateTo(page, 'Device');
  await getButton(page, /^D24061187/).click();
  await emitReading(page, 100.4);
  await captureScreen(page, 'device-low-battery');

  await emitReading(page, NaN);
  await captureScreen(page, 'device-sensor-error');
});

test('searching without a result', async ({page, t}) => {
  await configureProbe(page, {nearbyProbes: []});
  await navigateTo(page, 'Device');
  await captureScreen(page, 'device-scanning');

  await page.clock.fastForward(SCAN_DURATION_MS);
  await expect(page.getByText(t('device.scan.finished.title'))).toBeVisible();
  await captureScreen(page, 'device-nothing-found');

  await configureProbe(page, {isLocationOff: true});
  await getButton(page, t('device.searchAgain')).click();
  await expect(page.getByText(t('device.scan.locationOff.title'))).toBeVisible();
  await captureScreen(page, 'device-location-off');
});

test('errors that the simulated probe cannot produce', async ({page, t}) => {
  const dispatch = (action: UnknownAction) =>
    page.evaluate(value => void window.preview.store.dispatch(value), action);
  await configureProbe(page, {nearbyProbes: []});
  await navigateTo(page, 'Device');
  await expect(page.getByText(t('device.scan.scanning.title'))).toBeVisible();

  await dispatch(ProbeActions.scanStatusChanged('throttled'));
  await captureScreen(page, 'device-scan-throttled');

  await dispatch(ProbeActions.scanStatusChanged('failed'));
  await captureScreen(page, 'device-scan-failed');

  const {id: probeId, name: probeName} = SIMULATED_PROBE;
  await dispatch(ProbeActions.connectFailed({probeId, probeName, reason: 'incompatibleProbe'}));
  await captureScreen(page, 'device-incompatible-probe');
});

test('the chip in the Projects header', async ({page, t}) => {
  await navigateTo(page, 'Device');
  await getButton(page, PROBE_ROW_PATTERN).click();
  await getButton(page, t('common.back')).click();
  await emitReading(page, 71.8);
  await captureScreen(page, 'device-chip-connected');

  await page.evaluate(() => window.preview.probeSimulation.probeClient.setStatus('poweredOff'));
  await captureScreen(page, 'device-chip-powered-off');
});

test('Bluetooth unavailable', async ({page}) => {
  await navigateTo(page, 'Device');
  const statuses = ['poweredOff', 'permissionDenied', 'permissionBlocked', 'unsupported'] as const;
  for (const status of statuses) {
    await page.evaluate(
      value => window.preview.probeSimulation.probeClient.setStatus(value),
      status,
    );
    await captureScreen(page, `device-${kebabCase(status)}`);
  }
});
