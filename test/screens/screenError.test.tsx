import { screen } from '@testing-library/react-native';

import { openRoute, renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const ERROR_TITLE = 'This screen couldn’t be shown';

const ChartSurface = jest.fn();

describe('when a chart throws while rendering', () => {
  beforeEach(async () => {
    ChartSurface.mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
    await renderApp({ scenario: 'conceive', overrides: { ChartSurface } });
  });

  // React logs each error that a boundary catches, and test/setup.js fails a test that leaves such a call recorded.
  afterEach(() => void jest.mocked(console.error).mockClear());

  test('the screen is replaced by an explanation', async () => {
    await openRoute('Fertility');

    expect(screen.getByRole('heading', { name: ERROR_TITLE })).toBeVisible();
  });

  test('"Try again" renders the screen again', async () => {
    await openRoute('Fertility');
    ChartSurface.mockImplementation(() => null);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Ovulation confirmed' })).toBeVisible();
  });

  test('"Back" returns to the previous screen', async () => {
    await openRoute('Fertility');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Luteal phase' })).toBeVisible();
  });

  test('Settings stays reachable from the failed tab', async () => {
    await pressControl('tab', 'Insights');
    await screen.findByRole('heading', { name: ERROR_TITLE });

    await pressControl('tab', 'Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
