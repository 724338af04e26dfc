import { captureStates } from '../captureStates';

const REGULAR = { scenario: 'regular-cycles' };
const CALENDAR = ['Tabs', { screen: 'Calendar' }];
const DAY_LOG = ['DayLog', { date: '2027-04-27' }];

captureStates({
  'core-welcome': {},
  'core-welcome-language': { prepareState: (app) => app.pressButton('Language') },
  'core-welcome-data-source': { prepareState: (app) => app.pressButton('Restore or import my data') },
  'core-onboarding-disclaimer': { route: ['Onboarding', { stepIndex: 0 }] },
  'core-onboarding-last-period': {
    route: ['Onboarding', { stepIndex: 2 }],
    prepareState: (app) => app.pressControl('radio', /^4/),
  },
  'core-onboarding-lengths': { route: ['Onboarding', { stepIndex: 3 }] },
  'core-home-empty': { launch: { scenario: 'empty' } },
  'core-home': { launch: REGULAR },
  'core-home-first-period': { launch: { scenario: 'first-period' } },
  'core-home-period': { launch: { scenario: 'on-period' } },
  'core-home-due': { launch: { scenario: 'period-due' } },
  'core-home-late': { launch: { scenario: 'period-late' } },
  'core-home-stale': { launch: { scenario: 'stale-log' } },
  'core-home-long-cycles': { launch: { scenario: 'long-cycles' } },
  'core-home-undo': { launch: { scenario: 'period-due' }, prepareState: (app) => app.pressButton('Period started') },
  'core-confidence': { launch: REGULAR, route: ['Confidence'] },
  'core-confidence-rough-guess': { launch: { scenario: 'long-cycles' }, route: ['Confidence'] },
  'core-day-log': { launch: REGULAR, route: DAY_LOG },
  'core-day-log-error': {
    launch: REGULAR,
    route: DAY_LOG,
    async prepareState(app) {
      await app.pressButton('Show all');
      await app.enterText('Waking temperature', '63');
      await app.pressButton('Save');
    },
  },
  'core-day-log-own-symptom': {
    launch: REGULAR,
    route: DAY_LOG,
    prepareState: (app) => app.pressButton('Add your own symptom'),
  },
  'core-day-log-discard': {
    launch: REGULAR,
    route: DAY_LOG,
    async prepareState(app) {
      await app.pressControl('radio', 'Spotting');
      await app.pressButton('Close');
    },
  },
  'core-save-failed': {
    launch: REGULAR,
    async prepareState(app) {
      await app.page.evaluate(() => (globalThis.fakeServices.disk.isFull = true));
      await app.pressButton('Period started');
    },
  },
  'core-calendar-month': { launch: REGULAR, route: CALENDAR },
  'core-calendar-empty': { launch: { scenario: 'empty' }, route: CALENDAR },
  'core-calendar-year': {
    launch: { ...REGULAR, premium: true },
    route: CALENDAR,
    prepareState: (app) => app.pressControl('radio', 'Year'),
  },
  'core-calendar-year-free': {
    launch: REGULAR,
    route: CALENDAR,
    prepareState: (app) => app.pressControl('radio', 'Year'),
  },
  'core-edit-period-dates': {
    launch: REGULAR,
    route: ['EditPeriodDates', { date: '2027-04-01' }],
    prepareState: (app) => app.pressControl('checkbox', /^25/),
  },
  'core-settings': { launch: REGULAR, route: ['Tabs', { screen: 'Settings' }] },
  'core-settings-appearance': {
    launch: REGULAR,
    route: ['Tabs', { screen: 'Settings' }],
    prepareState: (app) => app.pressButton('Appearance'),
  },
  'core-settings-cycle': { launch: REGULAR, route: ['CycleSettings'] },
  'core-settings-units': { launch: REGULAR, route: ['RegionalSettings'] },
  'core-disclaimer': { launch: REGULAR, route: ['Disclaimer'] },
  'core-recovery': { launch: { ...REGULAR, database: 'keyMissing' } },
  'core-recovery-corrupt': { launch: { ...REGULAR, database: 'corrupt' } },
  'core-recovery-newer-version': { launch: { ...REGULAR, database: 'newerVersion' } },
  'core-recovery-erase': {
    launch: { ...REGULAR, database: 'corrupt' },
    prepareState: (app) => app.pressButton('Erase and start again'),
  },
});
