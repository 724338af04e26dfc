import { expect, test } from '../fixtures';
import { confirmDeletion, enterPin, PASSPHRASE, resumeAfterTimeout, submitBackupForm } from '../privacyActions';

test('a downloaded backup restores the history after everything was deleted', async ({ app, page }) => {
  await app.launchApp({ scenario: 'regular-cycles' });
  await app.pressControl('tab', 'Settings');
  await app.pressButton('Delete all data');
  await app.pressButton('Make a backup first');
  const [download] = await Promise.all([page.waitForEvent('download'), submitBackupForm(app)]);
  await app.pressButton('Yes, it’s saved');
  await confirmDeletion(app);

  await app.pressButton('Restore or import my data');
  await page.getByText('Restore a backup').click();
  await app.chooseFile(await download.path());
  await app.enterText('Passphrase', PASSPHRASE);
  await app.pressButton('Open the backup');
  await app.pressButton('Restore this backup');

  await expect(app.getControl('button', /^Cycle wheel/)).toBeVisible();
});

test('a half-filled day log survives the PIN lock', async ({ app, page }) => {
  await app.launchApp({ scenario: 'pin-lock' });
  await enterPin(app, '246810');
  await app.pressButton(/^Cycle wheel/);
  await app.enterText('Waking temperature', '36.71');

  await resumeAfterTimeout(app, 'cancelled');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await enterPin(app, '246810');

  await expect(app.getControl('textbox', 'Waking temperature')).toHaveValue('36.71');
});
