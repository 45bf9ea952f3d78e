import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';
import sumBy from 'lodash/sumBy';

import {createUniqueEmail, signIn, signUp} from '../browser/Account';
import {expect, getButton, openSignedOut, test} from '../browser/Preview';
import {readPdfPages} from '../browser/ReportFiles';
import {measureTap} from '../browser/Wizard';

const PROJECT_NAME = 'Care home Süd';
const REPEATED_PROJECT_NAME = 'Care home next year';
const COMPANY = 'Example Plumbing';
const NOTE = 'Storage reheated for 10 minutes';

function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

async function selectMenuItem(page: Page, menuLabel: string, itemLabel: string) {
  await getButton(page, menuLabel).click();
  await page.getByRole('menuitem', {name: itemLabel, exact: true}).click();
}

async function confirmDialog(page: Page, buttonLabel: string) {
  const dialog = page.getByTestId('dialog');
  await dialog.getByRole('button', {name: buttonLabel, exact: true}).click();
  await expect(dialog).toBeHidden();
}

function getProjectCard(page: Page, projectName: string) {
  return getButton(page, new RegExp(`^${projectName},`));
}

function getVerdict(page: Page, verdict: 'Passed' | 'Failed') {
  return page.getByRole('alert').filter({hasText: verdict});
}

function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate(value => window.preview.phone.setOnline(value), isOnline);
}

/** The preview's share sheet downloads the file. */
async function sharePdf(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  return readFile(await (await download).path());
}

test('takes a job from a new account to the report on a second device', async ({page, browser}) => {
  const email = createUniqueEmail();

  await test.step('create an account', async () => {
    await openSignedOut(page);
    await signUp(page, email);
    await expect(page.getByText('No projects yet')).toBeVisible();
  });

  await test.step('enter name and company', async () => {
    await getButton(page, 'Settings').click();
    await getButton(page, /Add your name/).click();
    await fillField(page, 'Technician name', 'Site technician');
    await fillField(page, 'Company', COMPANY);
    await getButton(page, 'Save').click();
    await expect(getButton(page, new RegExp(COMPANY))).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('create the project', async () => {
    await getButton(page, 'Create').click();
    await fillField(page, 'Project name', PROJECT_NAME);
    await fillField(page, 'Customer', 'Example Care gGmbH');
    await fillField(page, 'Street', 'Lindenallee 8');
    await fillField(page, 'Postcode', '01067');
    await fillField(page, 'City', 'Dresden');
    await getButton(page, 'Add contact').click();
    await fillField(page, 'Name', 'Caretaker');
    await fillField(page, 'E-mail', 'caretaker@example.com');
    await getButton(page, 'Save').click();
    await expect(page.getByText('Set up the building')).toBeVisible();
  });

  await test.step('add a floor with two rooms of two taps each', async () => {
    await getButton(page, 'Add floor').click();
    await confirmDialog(page, 'Add');
    await selectMenuItem(page, 'Add to Floor 1', 'Add many');
    await fillField(page, 'First number', '101');
    await fillField(page, 'Last number', '102');
    await getButton(page, 'More: Shower').click();
    await getButton(page, 'Add').click();
    await expect(page.getByText('4 pending')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('pair the probe', async () => {
    await getButton(page, 'Probe: No probe').click();
    await getButton(page, /^Probe 24061187,/).click();
    await expect(getButton(page, 'Disconnect')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('pass the first tap', async () => {
    await getProjectCard(page, PROJECT_NAME).click();
    await getButton(page, 'Start disinfection run').click();
    await measureTap(page, 'warmUp');
    await expect(getVerdict(page, 'Passed')).toBeVisible();
    await getButton(page, 'Next tap').click();
  });

  await test.step('fail the second tap, then pass its retry', async () => {
    await measureTap(page, 'belowThreshold');
    await expect(getVerdict(page, 'Failed')).toBeVisible();
    await getButton(page, 'Retry').click();
    await measureTap(page, 'pass');
    await expect(getVerdict(page, 'Passed')).toBeVisible();
    await getButton(page, 'Note').click();
    await page.getByTestId('dialog').getByRole('textbox').fill(NOTE);
    await confirmDialog(page, 'Save');
    await getButton(page, 'Next tap').click();
  });

  await test.step('skip the third tap', async () => {
    await expect(page.getByText('Tap 3 of 4')).toBeVisible();
    await getButton(page, 'Skip').click();
    await page.getByText('No access').click();
    await confirmDialog(page, 'Skip');
  });

  await test.step('go offline, pass the last tap and add a photo', async () => {
    await setOnline(page, false);
    await measureTap(page, 'warmUp');
    await getButton(page, 'Photo').click();
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Use photo').click();
    await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
    await getButton(page, 'Finish').click();
    await expect(page.getByText('No taps left to measure')).toBeVisible();
    await getButton(page, 'Back to project').click();
  });

  await test.step('complete the project', async () => {
    await getButton(page, 'Mark completed').click();
    for (const question of [/water heater/, /scald protection/, /hot water/]) {
      const answers = page.getByRole('radiogroup', {name: question});
      await answers.getByRole('radio', {name: 'Yes'}).click();
    }
    await confirmDialog(page, 'Complete');
    await expect(page.getByText(/^Completed on/)).toBeVisible();
  });

  const sitePdf = await test.step('generate and share the report', async () => {
    await getButton(page, 'Report').click();
    await getButton(page, 'Generate PDF').click();
    await expect(page.getByText('Up to date')).toBeVisible();
    const pdf = await sharePdf(page);
    await getButton(page, 'Back').click();
    return pdf;
  });

  await test.step('find the whole job in the PDF', async () => {
    const pages = await readPdfPages(sitePdf);
    const text = pages.map(pdfPage => pdfPage.text).join(' ');
    const expectedTexts = [
      COMPANY,
      PROJECT_NAME,
      '01067 Dresden',
      'caretaker@example.com',
      'System not fully disinfected',
      '3 of 4 taps',
      'Fell to 69.5',
      NOTE,
      'No access',
      '✓ Water heater',
    ];
    expect(expectedTexts.filter(expected => !text.includes(expected))).toEqual([]);
    expect(sumBy(pages, 'imageCount')).toBe(1);
  });

  await test.step('archive the project', async () => {
    await getButton(page, 'Archive').click();
    await confirmDialog(page, 'Archive');
    await expect(page.getByText('No active projects')).toBeVisible();
  });

  await test.step('repeat it from the archive', async () => {
    await page.getByRole('tab', {name: 'Archived'}).click();
    await selectMenuItem(page, `Actions for ${PROJECT_NAME}`, 'Repeat project');
    await fillField(page, 'Project name', REPEATED_PROJECT_NAME);
    await confirmDialog(page, 'Create');
    await expect(page.getByText('4 pending')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('go online and sync', async () => {
    await getButton(page, 'Settings').click();
    await expect(page.getByText(/items waiting to be sent/)).toBeVisible();
    await setOnline(page, true);
    await expect(page.getByText('Everything is synced')).toBeVisible();
  });

  const officePage = await browser.newPage();

  await test.step('open both projects on a second device', async () => {
    await openSignedOut(officePage);
    await signIn(officePage, email);
    await expect(getProjectCard(officePage, REPEATED_PROJECT_NAME)).toHaveAccessibleName(/0 of 4/);
    await officePage.getByRole('tab', {name: 'Archived'}).click();
    await expect(getProjectCard(officePage, PROJECT_NAME)).toHaveAccessibleName(/3 of 4/);
    await getProjectCard(officePage, PROJECT_NAME).click();
  });

  await test.step('open the curve and the photo there', async () => {
    await getButton(officePage, /^Shower,/)
      .last()
      .click();
    await expect(officePage.getByLabel('Temperature curve over 3:00 minutes')).toBeVisible();
    await expect(getButton(officePage, 'Photo 1 of 1').locator('img')).toBeVisible();
    await getButton(officePage, 'Back').click();
  });

  await test.step('share the same PDF from there', async () => {
    await getButton(officePage, 'Report').click();
    await officePage.getByRole('tab', {name: 'PDFs (1)'}).click();
    await expect(officePage.getByText('Up to date')).toBeVisible();
    expect(await sharePdf(officePage)).toEqual(sitePdf);
  });

  await officePage.close();
});
