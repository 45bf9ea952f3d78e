import type {Page} from '@playwright/test';
import countBy from 'lodash/countBy';

import {createUniqueEmail, signUp} from '../browser/Account';
import {expect, getButton, openSignedOut, test} from '../browser/Preview';

/** Drives the app and counts the touches, including those that focus a field. */
function createTouchCounter(page: Page) {
  const counter = {
    touchCount: 0,

    async press(name: string, role: 'button' | 'menuitem' = 'button') {
      counter.touchCount += 1;
      await page.getByRole(role, {name, exact: true}).last().click();
    },

    async selectMenuItem(menuLabel: string, itemLabel: string) {
      await counter.press(menuLabel);
      await counter.press(itemLabel, 'menuitem');
    },

    async fillField(label: string, text: string) {
      counter.touchCount += 1;
      await page.getByLabel(label, {exact: true}).fill(text);
    },

    /** Accepts the suggested name. */
    async duplicateLocation(name: string) {
      await counter.selectMenuItem(`Actions for ${name}`, 'Duplicate');
      await counter.press('Duplicate');
      await expect(page.getByTestId('dialog')).toBeHidden();
    },
  };
  return counter;
}

async function buildCareHome(page: Page): Promise<number> {
  const user = createTouchCounter(page);
  await user.press('Create');
  await user.fillField('Project name', 'Care home');
  await user.fillField('Customer', 'Lindenhof gGmbH');
  await user.press('Save');
  await user.press('Add section');
  await user.press('Add');
  await user.selectMenuItem('Add to Section A', 'Add floor');
  await user.press('Add');
  await user.selectMenuItem('Add to Floor 1', 'Add many');
  await user.fillField('First number', '101');
  await user.fillField('Last number', '115');
  await user.press('More: Shower');
  await user.press('Add');
  await user.duplicateLocation('Floor 1');
  await user.duplicateLocation('Floor 2');
  await user.duplicateLocation('Floor 3');
  await user.duplicateLocation('Section A');
  return user.touchCount;
}

async function repeatOpenProject(page: Page): Promise<number> {
  const user = createTouchCounter(page);
  await user.selectMenuItem('More actions', 'Repeat project');
  await user.fillField('Project name', 'Care home, next year');
  await user.press('Create');
  await page.getByRole('heading', {name: 'Care home, next year'}).waitFor();
  return user.touchCount;
}

async function expectCareHomeStructure(page: Page) {
  await expect(page.getByText('240 pending')).toBeVisible();
  const locations = await page.evaluate(
    () => window.preview.store.getState().openProject.contents?.locations,
  );
  expect(countBy(locations, 'kind')).toEqual({section: 2, floor: 8, room: 120});
  expect(countBy(locations, 'name')['Room 415']).toBe(2);
}

test.beforeEach(async ({page}) => {
  await openSignedOut(page);
  await signUp(page, createUniqueEmail());
});

test('builds a care home with 240 taps in at most 100 touches', async ({page}) => {
  expect(await buildCareHome(page)).toBeLessThanOrEqual(100);
  await expect(getButton(page, /^Section B,/)).toBeInViewport();
  await expectCareHomeStructure(page);
});

test('repeats the care home in at most 4 touches', async ({page}) => {
  await buildCareHome(page);

  expect(await repeatOpenProject(page)).toBeLessThanOrEqual(4);
  await expectCareHomeStructure(page);
});
