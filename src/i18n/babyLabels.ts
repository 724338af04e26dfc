import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg, plural, selectOrdinal } from '@lingui/core/macro';

import type { Baby, BreastSide, Diaper, Feed, GrowthIndicator, MilkType, Sex } from '@/domain/baby/baby';
import { type Age, getAge } from '@/domain/baby/getAge';
import type { LocalDate } from '@/domain/dates/localDate';

import { getDayCountMessage } from './cycleLabels';

export const SEX_LABELS: Record<Sex, MessageDescriptor> = { female: msg`Girl`, male: msg`Boy` };

export const FEED_TYPE_LABELS: Record<Feed['type'], MessageDescriptor> = {
  breast: msg`Breast`,
  bottle: msg`Bottle`,
  solids: msg`Solids`,
};

export const SIDE_LABELS: Record<BreastSide, MessageDescriptor> = {
  left: msg({ message: 'Left', context: 'breast' }),
  right: msg({ message: 'Right', context: 'breast' }),
};

export const MILK_TYPE_LABELS: Record<MilkType, MessageDescriptor> = {
  breastMilk: msg`Breast milk`,
  formula: msg({ message: 'Formula', context: 'milk' }),
};

export const DIAPER_TYPE_LABELS: Record<Diaper['type'], MessageDescriptor> = {
  wet: msg({ message: 'Wet', context: 'diaper' }),
  dirty: msg({ message: 'Dirty', context: 'diaper' }),
  both: msg({ message: 'Both', context: 'diaper' }),
};

export const GROWTH_INDICATOR_LABELS: Record<GrowthIndicator, MessageDescriptor> = {
  weightGrams: msg`Weight`,
  lengthMillimeters: msg({ message: 'Length', context: 'body length' }),
  headCircumferenceMillimeters: msg({ message: 'Head', context: 'head circumference' }),
};

export function getBabyName(i18n: I18n, baby: Baby): string {
  return baby.name === '' ? i18n._(msg`Baby`) : baby.name;
}

export function getPercentileMessage(exactPercentile: number): MessageDescriptor {
  if (exactPercentile < 1) return msg`Below the 1st percentile`;
  if (exactPercentile > 99) return msg`Above the 99th percentile`;
  const percentile = Math.round(exactPercentile);
  return msg({
    message: selectOrdinal(percentile, {
      one: '#st percentile',
      two: '#nd percentile',
      few: '#rd percentile',
      other: '#th percentile',
    }),
  });
}

function getAgeUnitMessage({ unit, count }: Age): MessageDescriptor {
  switch (unit) {
    case 'day':
      return getDayCountMessage(count);
    case 'week':
      return msg({ message: plural(count, { one: '# week', other: '# weeks' }) });
    case 'month':
      return msg({ message: plural(count, { one: '# month', other: '# months' }) });
    case 'year':
      return msg({ message: plural(count, { one: '# year', other: '# years' }) });
  }
}

/** `Day of birth`, `6 weeks, 2 days` or `2 years`. */
export function formatAge(i18n: I18n, birthDate: LocalDate, date: LocalDate): string {
  const age = getAge(birthDate, date);
  if (age.count === 0) {
    return i18n._(msg`Day of birth`);
  }
  const unitText = i18n._(getAgeUnitMessage(age));
  return age.remainderDays === 0 ? unitText : `${unitText}, ${i18n._(getDayCountMessage(age.remainderDays))}`;
}

/** `Day of birth` or `6 weeks, 2 days old`. */
export function formatBabyAge(i18n: I18n, { birthDate }: Baby, date: LocalDate): string {
  const age = formatAge(i18n, birthDate, date);
  return date > birthDate ? i18n._(msg`${age} old`) : age;
}
