import AxeBuilder from '@axe-core/playwright';
import {expect, test, type Page} from '@playwright/test';

const ANIMATION_DURATION_MS = 350;

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

/** Saves `.artifacts/screenshots/<project>/<name>.png` and checks labels and contrast. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({path: `.artifacts/screenshots/${test.info().project.name}/${name}.png`});
  const {violations} = await new AxeBuilder({page})
    .withRules(ACCESSIBILITY_RULES)
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}
