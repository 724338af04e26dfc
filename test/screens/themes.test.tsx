import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { advanceTime, launchApp, openRoute, renderApp, restartApp, resumeAfterBackground } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const LINEN_BACKGROUND = '#FBF7F4';
const INK_BACKGROUND = '#F3F3F3';

describe('themes', () => {
  async function selectInk(data = {}) {
    const services = await renderApp({ data });
    await openRoute('Themes');
    await pressControl('radio', /^Ink/);
    return services;
  }

  async function startInkTrial() {
    const services = await selectInk();
    await pressButton('Try Ink free for 24 hours');
    return services;
  }

  test('with Premium, selecting a theme applies it', async () => {
    const { windowAppearance } = await selectInk({ entitlement: { isPremium: true } });
    expect(windowAppearance.backgroundColor).toBe(INK_BACKGROUND);
  });

  test('without Premium, selecting a theme does not apply it', async () => {
    expect((await selectInk()).windowAppearance.backgroundColor).toBe(LINEN_BACKGROUND);
  });

  test('the screen previews the selected theme in dark', async () => {
    await selectInk();
    await pressButton('Preview in dark');
    expect(screen.getByRole('button', { name: /^Try Ink/ })).toHaveStyle({ backgroundColor: '#EBEBEB' });
  });

  test('a trial applies the theme across a restart', async () => {
    const services = await startInkTrial();
    await restartApp(services);
    expect(services.windowAppearance.backgroundColor).toBe(INK_BACKGROUND);
  });

  test('a trial shows its time left', async () => {
    await advanceTime(await startInkTrial(), 1.5 * MILLISECONDS_PER_HOUR);
    expect(screen.getByText('Free trial: 22 h 30 min left')).toBeVisible();
  });

  test.each([
    ['open', advanceTime],
    ['in the background', resumeAfterBackground],
  ])('a trial reverts while the app is %s', async (_state, elapseTime) => {
    const services = await startInkTrial();
    await elapseTime(services, 24 * MILLISECONDS_PER_HOUR);
    expect(services.windowAppearance.backgroundColor).toBe(LINEN_BACKGROUND);
  });

  test('a trial reverts while the app is closed', async () => {
    const services = await startInkTrial();
    await screen.unmount();
    services.clock.now += 24 * MILLISECONDS_PER_HOUR;
    await launchApp(services);
    expect(services.windowAppearance.backgroundColor).toBe(LINEN_BACKGROUND);
  });

  test('an expired trial stays expired after the clock is set back', async () => {
    const services = await startInkTrial();
    await advanceTime(services, 24 * MILLISECONDS_PER_HOUR);
    services.clock.now -= 12 * MILLISECONDS_PER_HOUR;
    await restartApp(services);
    expect(services.windowAppearance.backgroundColor).toBe(LINEN_BACKGROUND);
  });

  test('after its trial a theme is offered with Premium only', async () => {
    await advanceTime(await startInkTrial(), 24 * MILLISECONDS_PER_HOUR);
    expect(screen.getByRole('button', { name: 'Get Ink with Premium' })).toBeVisible();
  });

  test('a stored paid theme without Premium falls back to the default', async () => {
    const { windowAppearance } = await renderApp({ data: { themeSettings: { themeId: 'ink' } } });
    expect(windowAppearance.backgroundColor).toBe(LINEN_BACKGROUND);
  });

  test('the chosen appearance reaches the native window', async () => {
    const { windowAppearance } = await renderApp({ data: { profile: { appearance: 'dark' } } });
    expect(windowAppearance).toMatchObject({ colorScheme: 'dark', backgroundColor: '#161115' });
  });
});
