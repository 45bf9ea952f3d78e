import type {Page} from '@playwright/test';

import type {Tap} from '../../App/Models/Records';
import {addPortraitOrientation, drawPicture, pickFiles} from '../browser/Pictures';
import {expect, getButton, navigateTo, openSignedIn, seedProject, test} from '../browser/Preview';

async function openTapEditor(page: Page) {
  await openSignedIn(page);
  const {projectId, id: tapId} = (await seedProject(page)).taps[0] as Tap;
  await navigateTo(page, 'TapEditor', {projectId, tapId});
}

function drawLandscapeJpeg(page: Page, text: string) {
  return drawPicture(page, {text, width: 2400, height: 1800, format: 'jpeg'});
}

test('stores a portrait photo that relies on EXIF upright and downscaled', async ({page}) => {
  await openTapEditor(page);
  const portrait = addPortraitOrientation(await drawLandscapeJpeg(page, '1'));

  await pickFiles(getButton(page, 'Library'), [portrait]);

  const getSize = (image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight];
  const thumbnail = getButton(page, 'Photo 1 of 1').locator('img');
  await expect.poll(() => thumbnail.evaluate(getSize)).toEqual([240, 320]);
});

test('shows the next photo after deleting the first', async ({page}) => {
  await openTapEditor(page);
  const pictures = await Promise.all(['1', '2', '3'].map(text => drawLandscapeJpeg(page, text)));
  await pickFiles(getButton(page, 'Library'), pictures);
  await getButton(page, 'Photo 1 of 3').click();
  await getButton(page, 'Delete photo').click();

  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', {name: 'Photo 1 of 2'})).toBeVisible();
  const shownPhoto = page.getByTestId('photo-image').filter({visible: true}).first();
  await expect(shownPhoto).toBeInViewport({ratio: 1});
});
