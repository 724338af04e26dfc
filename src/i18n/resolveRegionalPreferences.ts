import type { RegionalPreferences } from '@/domain/profile/profile';
import type { LocaleSettings } from '@/services/DeviceLocale';

const MONDAY_INDEX = 1;

export function resolveRegionalPreferences(
  overrides: Partial<RegionalPreferences>,
  device: LocaleSettings,
): RegionalPreferences {
  const usesUsUnits = device.measurementSystem === 'us';
  return {
    temperatureUnit: overrides.temperatureUnit ?? device.temperatureUnit ?? (usesUsUnits ? 'fahrenheit' : 'celsius'),
    volumeUnit: overrides.volumeUnit ?? (usesUsUnits ? 'fluidOunce' : 'milliliter'),
    weightUnit: overrides.weightUnit ?? (usesUsUnits ? 'pound' : 'kilogram'),
    lengthUnit: overrides.lengthUnit ?? (usesUsUnits ? 'inch' : 'centimeter'),
    hourCycle: overrides.hourCycle ?? (device.uses24HourClock === false ? 'h12' : 'h23'),
    firstWeekdayIndex: overrides.firstWeekdayIndex ?? device.firstWeekdayIndex ?? MONDAY_INDEX,
  };
}
