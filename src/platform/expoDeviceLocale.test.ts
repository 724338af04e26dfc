import { expoDeviceLocale } from './expoDeviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'es', regionCode: 'US', temperatureUnit: 'fahrenheit', measurementSystem: 'us' },
    { languageCode: null },
    { languageCode: 'en' },
  ],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

test('the settings of expo-localization map to LocaleSettings', () => {
  expect(expoDeviceLocale.getSettings()).toEqual({
    languageCodes: ['es', 'en'],
    regionCode: 'US',
    temperatureUnit: 'fahrenheit',
    measurementSystem: 'us',
    uses24HourClock: false,
    firstWeekdayIndex: 0,
  });
});
