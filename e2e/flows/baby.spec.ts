import { expect, test } from '../fixtures';

const NIGHT_BUTTON_NAMES = ['Feed on the left', 'Feed on the right', 'Log a bottle', 'Log a diaper', 'Start sleep'];

test.use({ viewport: { width: 390, height: 844 } });

for (const language of ['en', 'de', 'es']) {
  test(`the night buttons need no scrolling in ${language}`, async ({ app }) => {
    await app.launchApp({ scenario: 'baby-six-weeks', language });
    for (const name of NIGHT_BUTTON_NAMES) {
      await expect(app.getControl('button', name)).toBeInViewport({ ratio: 1 });
    }
  });
}

test('Undo appears above the night buttons', async ({ app }) => {
  await app.launchApp({ scenario: 'baby-six-weeks' });
  await app.pressButton('Feed on the left');
  const undoBox = await app.getControl('button', 'Undo').boundingBox();
  const firstButtonBox = await app.getControl('button', 'Log a bottle').boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThan(firstButtonBox.y);
});

test('a timed feed appears in a log of 7,000 entries', async ({ app }) => {
  await app.launchApp({ scenario: 'baby-year' });
  await app.pressButton('Feed on the left');
  await app.advanceTime(21 * 60_000);
  await app.pressButton('Feed on the right');
  await app.advanceTime(3 * 60_000);
  await app.pressButton('Finish the feed');
  await app.pressButton('Feeds');
  await expect(app.page.getByText('Left 21 min · Right 3 min')).toBeInViewport();
});
