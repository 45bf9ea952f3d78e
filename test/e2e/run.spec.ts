import testLogin from '../../dev/testLogin.json';
import {signIn} from '../browser/Account';
import {expect, getButton, openSignedOut, test} from '../browser/Preview';
import {connectProbeFromWizard, measureTap} from '../browser/Wizard';

test('takes one tap to passed and one to failed and retried, and keeps both after a reload', async ({
  page,
}) => {
  await openSignedOut(page);
  await signIn(page, testLogin.email, testLogin.password);
  await getButton(page, /^Care home Lindenhof.* 6 of 36/).click();
  await getButton(page, 'Start disinfection run').click();
  await connectProbeFromWizard(page);

  await measureTap(page, 'warmUp');
  await expect(page.getByRole('alert').filter({hasText: 'Passed'})).toBeVisible();
  await getButton(page, 'Next tap').click();

  await measureTap(page, 'belowThreshold');
  await expect(page.getByText(/^Fell to 69.5\s°C after 1:30/)).toBeVisible();
  await getButton(page, 'Retry').click();

  await measureTap(page, 'pass');
  await expect(page.getByRole('alert').filter({hasText: 'Passed'})).toBeVisible();
  await expect(page.getByText('Attempt 2')).toBeVisible();

  await page.reload();
  await expect(getButton(page, /^Care home Lindenhof.* 8 of 36/)).toBeVisible();
});
