import { expect, test } from '../fixtures';

test('a positive ovulation test moves the best days after a switch to conceive mode', async ({ app, page }) => {
  await app.launchApp({ scenario: 'regular-cycles' });

  await app.pressButton('Switch mode');
  await app.pressControl('radio', 'Try to conceive');
  await app.pressButton('Ovulation test');
  await app.pressControl('radio', 'Positive');
  await app.pressButton('Save');

  await expect(page.getByText('11–13 May')).toBeVisible();
});

test('dragging across the temperature chart selects the day under the pointer', async ({ app, page }) => {
  await app.launchApp({ scenario: 'conceive' });
  await app.pressButton('Temperature chart');
  const targetDay = app.getControl('radio', /^Cycle day 14,/);

  await app.getControl('radio', /^Cycle day 5,/).hover();
  await page.mouse.down();
  const { x, y, width, height } = await targetDay.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(targetDay).toBeChecked();
});

test('a confirmed 12-month marker survives a reload', async ({ app, page }) => {
  await app.launchApp({ scenario: 'perimenopause-confirm' });

  await app.pressButton('There was none');
  await page.getByText('12 months confirmed').waitFor();
  await page.reload();

  await expect(page.getByText('Reached 12 May 2027')).toBeVisible({ timeout: 30_000 });
});
