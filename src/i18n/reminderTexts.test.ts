import { LOGGING_RULES } from '@/domain/contraception/dose';
import { createNotification } from '@/features/reminders/createNotification';

import { getCalendarTitle, getEventNotes, getEventTitle } from './calendarTexts';
import { createDateFormats } from './createDateFormats';
import { createI18n } from './createI18n';

const REVEALING_WORDS = {
  en: /period|bleed|fertil|ovulat|cycle|pregnan|matern|temperature|pill|taken|patch|\bring|injection|iud|implant|checkup|scan/i,
  de: /periode|blutung|fruchtbar|eisprung|zyklus|schwanger|geburt|temperatur|pille|genommen|pflaster|\bring|spritze|spirale|implantat|kontrolle|scan/i,
  fr: /règles|saignement|fertil|ovulat|cycle|grossesse|matern|température|pilule|prise|patch|anneau|injection|stérilet|implant|contrôle|scan/i,
  es: /regla|sangrado|fértil|ovula|ciclo|embaraz|matern|temperatura|píldora|tomada|parche|anillo|inyección|diu|implante|revisión|scan/i,
  pt: /período|hemorragia|fértil|ovula|ciclo|gravid|matern|temperatura|pílula|tomada|adesivo|anel|injeção|diu|implante|revisão|scan/i,
  pl: /okres|krwaw|płodn|owulac|cykl|ciąż|położn|temperatur|tablet|przyjęt|plast|krąż|zastrzyk|wkładk|implant|kontrol|scan/i,
  it: /mestrua|sanguina|fertil|ovula|ciclo|gravid|nascita|temperatura|pillola|presa|cerotto|anello|iniezione|spirale|impianto|controllo|scan/i,
};

const BLEED = { startDate: '2027-06-15', marginDays: 3 };
const REMINDERS = [
  ...['dose', 'doseRepeat', 'doseSnooze', 'doseAdvance'].flatMap((type) =>
    Object.keys(LOGGING_RULES).map((action) => ({ type, dose: { action, date: '2027-06-15' } })),
  ),
  ...['periodSoon', 'periodLate'].flatMap((type) =>
    [true, false].map((isWithdrawalBleed) => ({ type, isWithdrawalBleed, ...BLEED })),
  ),
  ...['fertileWindow', 'dailyLog', 'temperature', 'kickAdvice', 'scheduleEnd'].map((type) => ({ type })),
  { type: 'appointment', title: 'Scan', startsAt: Date.UTC(2027, 5, 15, 8) },
];
const EVENTS = ['period', 'withdrawalBleed', 'fertileWindow'].map((type) => ({ type, ...BLEED }));

function createOptions(language, isDiscreet) {
  const formats = createDateFormats(`${language}-GB`, { hourCycle: 'h23' });
  return { i18n: createI18n(language), formats, timeZone: 'Europe/Berlin', isDiscreet };
}

/** Every string that either adapter receives. */
function listDeviceTexts(options) {
  const notifications = REMINDERS.map((reminder) => createNotification({ ...reminder, key: '2027-06-15' }, options));
  return [
    ...notifications.flatMap(({ id, title, body, channelName, actions }) => [
      id,
      title,
      body,
      channelName,
      ...actions.map(({ label }) => label),
    ]),
    ...EVENTS.flatMap((event) => [getEventTitle(event.type, options), getEventNotes(event, options)]),
    getCalendarTitle(options),
  ];
}

describe.each(Object.entries(REVEALING_WORDS))('in %s', (language, pattern) => {
  test('no discreet text names a period, fertility or a method', () => {
    expect(listDeviceTexts(createOptions(language, true)).filter((text) => pattern.test(text))).toEqual([]);
  });

  test('the same check finds the explicit texts', () => {
    expect(listDeviceTexts(createOptions(language, false)).filter((text) => pattern.test(text)).length).toBeGreaterThan(
      40,
    );
  });
});

test.each([
  ['kickAdvice', true, 'Urgent: open Almanac now', 'Don’t wait until tomorrow.'],
  ['kickAdvice', false, 'Call your maternity unit now', 'Don’t wait until tomorrow.'],
  ['appointment', false, 'Scan', 'Tuesday 15 June, 10:00'],
  ['fertileWindow', false, 'Your fertile window may start today', 'Pregnancy is possible on any day.'],
])('%s with isDiscreet %s reads "%s"', (type, isDiscreet, title, body) => {
  const reminder = REMINDERS.find((candidate) => candidate.type === type);
  expect(createNotification(reminder, createOptions('en', isDiscreet))).toMatchObject({ title, body });
});
