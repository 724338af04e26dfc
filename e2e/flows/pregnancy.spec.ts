import { expect, test } from '../fixtures';

test('a pregnancy is set up, and a kick count continues after a reload', async ({ app, page }) => {
  await app.launchApp({ scenario: 'pregnancy-no-dates' });
  await app.pressButton('Add your dates');
  await app.pickValue('First day of your last period', '2026-10-01');
  await app.pressButton('Save');
  await expect(page.getByText('Due 8 July')).toBeVisible();

  await app.pressButton('Kicks');
  await app.pressButton('I felt a kick');
  await expect(page.getByLabel('1 of 10 kicks')).toBeAttached();
  await app.launchApp({ scenario: 'pregnancy-no-dates', time: '09:50' });

  await expect(page.getByText('Counting now')).toBeVisible();
});

test('a photo is added and then deleted with its pregnancy', async ({ app, page }) => {
  await app.launchApp({ scenario: 'pregnancy-early' });
  await app.pressButton('Bump');
  await app.pressButton('Camera');
  await expect(page.getByRole('img', { name: 'Bump photo' }).last()).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.pressButton('This pregnancy has ended');
  await app.pressControl('radio', 'Delete them');
  await app.pressButton('Save');
  await app.pressButton('Delete for good');

  await expect(page.getByText('Predictions are paused')).toBeVisible();
  expect(await page.evaluate(() => globalThis.fakeServices.photoRepository.listPhotoIds())).toEqual([]);
});
