import { screen } from '@testing-library/react-native';

import { readRecords, readSettings } from '@test/committedData';
import { openRoute, renderApp, restartApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

describe('onboarding', () => {
  test.each([
    [['ja', 'pl'], 'Zaczynamy'],
    [['ja'], 'Get started'],
  ])('device languages %j show "%s"', async (languageCodes, name) => {
    await renderApp({ locale: { languageCodes } });

    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  test('the disclaimer cannot be skipped', async () => {
    await renderApp();

    await pressButton('Get started');

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Back',
      'I understand',
    ]);
  });

  test('a corrected last period replaces the first answer', async () => {
    const services = await renderApp();
    await openRoute('Onboarding', { stepIndex: 2 });

    await pressControl('radio', '3 May 2027');
    await pressButton('Continue');
    await pressButton('Back');
    await pressControl('radio', '5 May 2027');
    await pressButton('Continue');

    expect(await readRecords(services, 'dayLogs')).toEqual([{ date: '2027-05-05', flow: 'unspecified' }]);
  });
});

describe('settings', () => {
  test('a chosen language survives a restart', async () => {
    const services = await renderApp({ data: {} });

    await pressControl('tab', 'Settings');
    await pressButton('Language, English');
    await pressControl('radio', 'Deutsch');
    await restartApp(services);

    expect(screen.getByText('Trag deine erste Periode ein')).toBeVisible();
  });

  test('the appearance is saved', async () => {
    const services = await renderApp({ data: {} });

    await pressControl('tab', 'Settings');
    await pressButton('Appearance, Automatic');
    await pressControl('radio', 'Dark');

    expect((await readSettings(services, 'profile')).appearance).toBe('dark');
  });

  test('units follow the region', async () => {
    await renderApp({
      data: {},
      locale: { regionCode: 'US', measurementSystem: 'us', temperatureUnit: 'fahrenheit', uses24HourClock: false },
    });

    await openRoute('RegionalSettings');

    expect(screen.getAllByRole('radio', { checked: true }).map((radio) => radio.props.accessibilityLabel)).toEqual([
      '°F',
      'oz',
      'lb',
      'in',
      '12 h',
    ]);
  });

  test('Sunday overrides the first weekday of the region', async () => {
    await renderApp({ data: {} });
    await openRoute('RegionalSettings');

    await pressButton('Week starts on, Monday');
    await pressControl('radio', 'Sunday');

    expect(screen.getByRole('button', { name: 'Week starts on, Sunday' })).toBeVisible();
  });

  test('the usual cycle length stops at 60 days', async () => {
    await renderApp({ data: { profile: { usualCycleLengthDays: 59 } } });
    await openRoute('CycleSettings');

    await pressButton('Increase: Usual cycle length');

    expect(screen.getByRole('button', { name: 'Increase: Usual cycle length' })).toBeDisabled();
  });

  test('a stepper button speaks the new value', async () => {
    const name = 'Increase: Usual cycle length';
    await renderApp({ data: { profile: { usualCycleLengthDays: 30 } } });
    await openRoute('CycleSettings');

    await pressButton(name);

    expect(screen.getByRole('button', { name })).toHaveAccessibilityValue({ text: '31 days' });
  });

  test('hiding fertile days removes them from Home', async () => {
    await renderApp({ scenario: 'regular-cycles' });
    await openRoute('CycleSettings');

    await pressControl('switch', 'Hide fertile days');
    await pressButton('Back');

    expect(screen.getByText('Fertile days aren’t shown')).toBeVisible();
  });
});
