import { readFile } from 'node:fs/promises';

import { expect, test } from '../fixtures';

test('acceptance check 12: offline, a logged day reaches the calendar and the report with no request', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requestOrigins = new Set();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await app.launchApp({ scenario: 'regular-cycles', premium: true });
  await context.setOffline(true);

  await app.pressButton('Log today');
  await app.pressControl('checkbox', 'Nausea');
  await app.pressButton('Save');
  await app.pressControl('tab', 'Calendar');
  await expect(page.getByText('Nausea').last()).toBeVisible();

  await app.pressControl('tab', 'Settings');
  await app.pressButton('Report for my doctor');
  const downloadPromise = page.waitForEvent('download');
  await app.pressButton('Create PDF');

  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toContain('Nausea');
  expect([...requestOrigins]).toEqual([baseURL]);
});

test('a theme on trial is kept by buying Premium, also after a reload', async ({ app, page }) => {
  await app.launchApp({ scenario: 'regular-cycles' });
  await app.pressControl('tab', 'Settings');
  await app.pressButton('Theme');
  await app.pressControl('radio', 'Sage');
  await app.pressButton(/^Try Sage/);
  await app.pressButton(/^Keep Sage/);
  await app.pressButton(/^Buy once/);
  await app.pressButton('Continue');

  await app.launchApp({ scenario: 'regular-cycles', today: '2027-05-15' });
  await app.pressControl('tab', 'Settings');
  await expect(page.getByRole('button', { name: 'Theme, Sage', exact: true })).toBeVisible();
});
