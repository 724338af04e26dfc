import { expect, test } from '../fixtures';

async function swipeLeft(page, locator) {
  const { y, height } = await locator.boundingBox();
  await page.mouse.move(280, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(80, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('periods logged after onboarding give a prediction that survives a reload', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('Get started');
  await app.pressButton('I understand');
  await app.pressButton('Continue');
  await app.pressButton('Previous month');
  await app.pressControl('radio', '26 April 2027');
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressControl('tab', 'Calendar');
  await app.pressButton('Edit period dates');
  await app.pressButton('Previous month');
  await app.pressButton('Previous month');
  await app.pressControl('checkbox', '1 March 2027');
  await app.pressControl('checkbox', '29 March 2027');
  await app.pressButton('Save');
  await expect(page.getByText('Period dates saved')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Mon 24 May, ± 3 days')).toBeVisible();
  await expect(app.getControl('button', 'Low confidence')).toBeVisible();
});

test('swiping the calendar shows the next month', async ({ app, page }) => {
  await app.launchApp({ scenario: 'regular-cycles' });
  await app.pressControl('tab', 'Calendar');

  await swipeLeft(page, app.getControl('radio', /19 May 2027/));

  await expect(app.getControl('heading', 'June')).toBeVisible();
});

test('swiping the title of the day log shows the next day', async ({ app, page }) => {
  await app.launchApp({ scenario: 'regular-cycles' });
  await app.openRoute('DayLog', { date: '2027-05-03' });

  await swipeLeft(page, app.getControl('heading', 'Monday 3 May'));

  await expect(app.getControl('heading', 'Tuesday 4 May')).toBeVisible();
});
