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

const CHART_DAY_COUNT = 19;

/** Returns the chart's control, and a function that gives the position of a cycle day inside it. */
async function openTemperatureChart(app) {
  await app.launchApp({ scenario: 'conceive' });
  await app.pressButton('Temperature chart');
  const chart = app.getControl('slider', 'Temperature chart');
  const { width, height } = await chart.boundingBox();
  return { chart, getDayPosition: (cycleDay) => ({ x: ((cycleDay - 0.5) * width) / CHART_DAY_COUNT, y: height / 2 }) };
}

test('a tap on the temperature chart selects the day under the pointer', async ({ app }) => {
  const { chart, getDayPosition } = await openTemperatureChart(app);

  await chart.click({ position: getDayPosition(5) });

  await expect(chart).toHaveAttribute('aria-valuetext', /^Cycle day 5,/);
});

test('dragging across the temperature chart selects the day under the pointer', async ({ app }) => {
  const { chart, getDayPosition } = await openTemperatureChart(app);

  await chart.dragTo(chart, { sourcePosition: getDayPosition(5), targetPosition: getDayPosition(14), steps: 8 });

  await expect(chart).toHaveAttribute('aria-valuetext', /^Cycle day 14,/);
});

test('a confirmed 12-month marker survives a reload', async ({ app, page }) => {
  await app.launchApp({ scenario: 'perimenopause-confirm' });

  await app.pressButton('There was none');
  await page.getByText('12 months confirmed').waitFor();
  await page.reload();

  await expect(page.getByText('Reached 12 May 2027')).toBeVisible({ timeout: 30_000 });
});
