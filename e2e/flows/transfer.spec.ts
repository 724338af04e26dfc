import { expect, test } from '../fixtures';

test('a Clue archive imported from the welcome screen leads to the disclaimer', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Restore or import my data');
  await app.page.getByText('Import from another app').click();
  await app.chooseFile('test/fixtures/import/clue.zip');
  await app.enterText('File password', 'moon-2027');
  await app.pressButton('Open the file');
  await app.pressButton('Import 5 days');
  await app.pressButton('Continue');

  await expect(app.getControl('button', 'I understand')).toBeVisible();
});

test('importing the app’s own export adds nothing', async ({ app, page }) => {
  await app.launchApp({ scenario: 'regular-cycles' });
  await app.pressControl('tab', 'Settings');
  await app.pressButton('Export as a spreadsheet');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Export day logs')]);
  await app.pressButton('Back');
  await app.pressButton('Import from another app');
  await app.chooseFile(await download.path());

  await expect(page.getByText('Nothing new to import')).toBeVisible();
});
