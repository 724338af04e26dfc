export type LocaleSettings = {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: readonly string[];
  /** An ISO 3166 code such as `DE`. Null here and below means that the device does not report the value. */
  regionCode: string | null;
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  uses24HourClock: boolean | null;
  /** Sunday is 0. */
  firstWeekdayIndex: number | null;
};

export interface DeviceLocale {
  getSettings(): LocaleSettings;
}
