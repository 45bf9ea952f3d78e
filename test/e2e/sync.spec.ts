import type {Page} from '@playwright/test';

import {createUniqueEmail, signIn, signUp} from '../browser/Account';
import {pickFiles} from '../browser/Pictures';
import {
  expect,
  getButton,
  navigateTo,
  openSignedOut,
  seedProject,
  setOnline,
  test,
} from '../browser/Preview';
import {connectProbeFromWizard, measureTap} from '../browser/Wizard';

/** `page` is the site's phone, and `office` a second browser profile with the same account. */
const syncTest = test.extend<{office: Page}>({
  office: async ({page, browser}, provide) => {
    const email = createUniqueEmail();
    await openSignedOut(page);
    await signUp(page, email);
    const context = await browser.newContext();
    const office = await context.newPage();
    await openSignedOut(office);
    await signIn(office, email);
    await provide(office);
    await context.close();
  },
});

async function addLibraryPhoto(page: Page) {
  const buffer = await page.screenshot({type: 'jpeg'});
  await pickFiles(getButton(page, 'Library'), [
    {name: 'photo.jpg', mimeType: 'image/jpeg', buffer},
  ]);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
}

syncTest('a project created offline appears on the second device', async ({page, office}) => {
  await setOnline(page, false);
  await getButton(page, 'Create').click();
  await page.getByLabel('Project name').fill('Sports hall Nord');
  await page.getByLabel('Customer', {exact: true}).fill('City council');
  await getButton(page, 'Save').click();
  await navigateTo(page, 'Settings');
  await expect(page.getByText('1 item waiting to be sent')).toBeVisible();
  await expect(office.getByText('No projects yet')).toBeVisible();

  await setOnline(page, true);

  await expect(getButton(office, /^Sports hall Nord,/)).toBeVisible();
  await expect(page.getByText('Everything is synced')).toBeVisible();
});

syncTest('a run and a photo made offline appear on the second device', async ({page, office}) => {
  await setOnline(page, false);
  const {project, taps} = await seedProject(page);
  const tapRoute = {projectId: project.id, tapId: taps[0]?.id};
  await navigateTo(page, 'TapEditor', tapRoute);
  await addLibraryPhoto(page);
  await navigateTo(page, 'RunWizard', tapRoute);
  await connectProbeFromWizard(page);
  await measureTap(page, 'pass');
  await expect(page.getByRole('alert').filter({hasText: 'Passed'})).toBeVisible();

  await setOnline(page, true);

  await expect(getButton(office, /^Care home Lindenhof,.* 1 of 2/)).toBeVisible();
  await navigateTo(office, 'TapEditor', tapRoute);
  await expect(office.getByLabel('Temperature curve over 3:00 minutes')).toBeVisible();
  const thumbnail = getButton(office, 'Photo 1 of 1').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 320);
});
