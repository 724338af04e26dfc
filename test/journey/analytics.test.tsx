import { MODES } from '@/domain/profile/profile';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

describe('analytics', () => {
  const MODE_TOOLS = {
    cycle: { scenario: 'pill', toolName: /^Pill \d+ / },
    conceive: { scenario: 'conceive', toolName: /^Ovulation tests/ },
    pregnancy: { scenario: 'pregnancy', toolName: /^Kicks/ },
    postpartum: { scenario: 'baby-newborn', toolName: /^Growth/ },
    perimenopause: { scenario: 'perimenopause', toolName: 'Log today' },
  };

  test.each(MODES)('%s mode sends the four tab names, and none for its own screens', async (mode) => {
    const { scenario, toolName } = MODE_TOOLS[mode];
    const { analytics } = await renderApp({
      scenario,
      data: { analyticsSettings: { isEnabled: true, installId: 'install' } },
    });

    await pressButton(toolName);
    await pressButton(/^(Back|Close)$/);
    await pressControl('tab', 'Calendar');
    await pressControl('tab', 'Insights');
    await pressControl('tab', 'Settings');

    expect([...analytics.sentEvents, ...analytics.queuedEvents].map((event) => event.screen)).toEqual([
      'home',
      'calendar',
      'insights',
      'settings',
    ]);
  });
});
