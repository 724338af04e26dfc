import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

import { buyPremium } from './premiumActions';

const AD_NAME = /^Ad,/;

describe('the ad banner', () => {
  test('appears once on Home in the free version', async () => {
    await renderApp({ scenario: 'regular-cycles' });
    expect(screen.getAllByRole('button', { name: AD_NAME })).toHaveLength(1);
  });

  test('disappears with Premium', async () => {
    await buyPremium();
    await pressButton('Continue');
    expect(screen.queryByRole('button', { name: AD_NAME })).toBeNull();
  });

  test.each(['health-notices', 'baby-newborn', 'perimenopause-bleeding'])(
    'is absent in the scenario %s',
    async (scenario) => {
      await renderApp({ scenario });
      expect(screen.queryByRole('button', { name: AD_NAME })).toBeNull();
    },
  );

  test('for themes opens the themes', async () => {
    await renderApp({ data: {}, today: '2027-05-13' });
    await pressButton(AD_NAME);
    expect(screen.getByRole('heading', { name: 'Themes' })).toBeVisible();
  });

  test('of a sponsor opens its link', async () => {
    const ad = {
      destination: { type: 'link', url: 'https://example.com' },
      textByLanguage: { en: { title: 'Sponsor', message: 'Message' } },
    };
    const adProvider = { selectAd: () => ad, openLink: jest.fn() };
    await renderApp({ data: {}, overrides: { adProvider } });
    await pressButton('Ad, Sponsor, Message');
    expect(adProvider.openLink).toHaveBeenCalledWith('https://example.com');
  });
});
