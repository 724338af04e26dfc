import { captureStates } from '../captureStates';

const PILL = { scenario: 'pill' };
const REGULAR = { scenario: 'regular-cycles' };
const SYNCED = { scenario: 'calendar-sync' };
const OVERVIEW = ['Contraception'];
const SYNC = ['CalendarSync'];
const ONBOARDING = ['Onboarding', { stepIndex: 4 }];

function createStates(prefix, scenarios, route) {
  return Object.fromEntries(scenarios.map((scenario) => [`${prefix}-${scenario}`, { launch: { scenario }, route }]));
}

/** Changes a fake as the system settings would, and returns to the app. */
function changeFake(app, serviceName, fields) {
  return app.page.evaluate(
    (change) => {
      Object.assign(globalThis.fakeServices[change.serviceName], change.fields);
      globalThis.fakeServices.appLifecycle.setState('active');
    },
    { serviceName, fields },
  );
}

async function enableSync(app, calendarFields) {
  await changeFake(app, 'deviceCalendar', calendarFields);
  await app.pressControl('switch', 'Add predicted periods');
  await app.pressButton('Turn on sync');
}

captureStates({
  ...createStates(
    'contraception-overview',
    [
      'pill',
      'pill-not-logged',
      'pill-break',
      'pill-stopped',
      'patch',
      'patch-overdue',
      'ring',
      'injection',
      'injection-overdue',
      'hormonal-iud',
      'copper-iud',
      'implant',
    ],
    OVERVIEW,
  ),
  ...createStates('contraception-home', [
    'pill',
    'pill-not-logged',
    'pill-break',
    'pill-progestin',
    'pill-after-travel',
    'pill-stopped',
    'hormonal-iud',
    'injection',
    'implant',
  ]),
  ...createStates(
    'contraception-help',
    ['pill', 'pill-progestin', 'patch', 'ring', 'injection', 'copper-iud', 'implant'],
    ['MissedDoseHelp'],
  ),
  'contraception-home-taken': { launch: PILL, prepareState: (app) => app.pressButton('Mark as taken') },
  'contraception-calendar': { launch: PILL, route: ['Tabs', { screen: 'Calendar' }] },
  'contraception-onboarding': { route: ONBOARDING },
  'contraception-onboarding-schedule': { route: ONBOARDING, prepareState: (app) => app.pressButton('Injection') },
  'contraception-form-pill': {
    launch: REGULAR,
    route: ['ContraceptionCourse', { method: 'pill' }],
    prepareState: (app) => app.pressControl('radio', 'Custom'),
  },
  'contraception-form-device-error': {
    launch: REGULAR,
    route: ['ContraceptionCourse', { method: 'copperIud' }],
    async prepareState(app) {
      await app.pressControl('radio', /^5/);
      await app.pickValue('Next checkup', '2027-05-01');
    },
  },
  'contraception-log': {
    launch: { scenario: 'patch' },
    route: OVERVIEW,
    prepareState: (app) => app.pressButton('Entries'),
  },
  'contraception-log-pill': {
    launch: { scenario: 'pill-not-logged' },
    route: OVERVIEW,
    prepareState: (app) => app.pressButton('Entries'),
  },
  'contraception-form-edit': {
    launch: { scenario: 'patch' },
    route: ['ContraceptionCourse', { courseId: 'patch-2027-04-04' }],
  },
  'contraception-restart': {
    launch: PILL,
    route: OVERVIEW,
    prepareState: (app) => app.pressButton('Start a new pack today'),
  },
  'contraception-history-empty': { launch: REGULAR, route: ['ContraceptionHistory'] },
  'contraception-log-empty': {
    launch: { scenario: 'copper-iud' },
    route: OVERVIEW,
    prepareState: (app) => app.pressButton('Entries'),
  },
  'contraception-entry': {
    launch: PILL,
    route: [
      'ContraceptionEntry',
      { courseId: 'pill-2027-04-03', date: '2027-05-05', eventId: 'pill-2027-04-03-2027-05-05' },
    ],
  },
  'contraception-entry-error': {
    launch: { scenario: 'patch' },
    route: ['ContraceptionEntry', { courseId: 'patch-2027-04-04', date: '2027-05-09' }],
    prepareState: (app) => app.pressButton('Save'),
  },
  'contraception-history': { launch: { scenario: 'hormonal-iud' }, route: ['ContraceptionHistory'] },
  'contraception-switch': { launch: PILL, route: OVERVIEW, prepareState: (app) => app.pressButton('Switch method') },
  'contraception-stop': { launch: PILL, route: OVERVIEW, prepareState: (app) => app.pressButton('Stop this method') },
  'contraception-reminder-sheet': { launch: PILL, route: ['ContraceptionReminder'] },
  'contraception-reminders': { launch: PILL, route: ['Reminders'] },
  'contraception-reminders-introduction': {
    launch: REGULAR,
    route: ['Reminders'],
    async prepareState(app) {
      await app.pressControl('switch', 'Period soon');
      await app.getControl('button', 'Continue').waitFor();
      await app.pressControl('switch', 'Discreet mode');
    },
  },
  'contraception-reminders-blocked': {
    launch: PILL,
    prepareState: (app) => changeFake(app, 'reminderScheduler', { permission: 'denied' }),
  },
  'contraception-reminders-inexact': {
    launch: PILL,
    route: ['Reminders'],
    prepareState: (app) => changeFake(app, 'reminderScheduler', { canScheduleExactAlarms: false }),
  },
  'contraception-sync-off': { launch: REGULAR, route: SYNC },
  'contraception-sync-on': { launch: SYNCED, route: SYNC },
  'contraception-sync-consent': {
    launch: REGULAR,
    route: SYNC,
    prepareState: (app) => app.pressControl('switch', 'Add predicted periods'),
  },
  'contraception-sync-cloud': {
    launch: REGULAR,
    route: SYNC,
    prepareState: (app) => enableSync(app, { hasLocalAccount: false }),
  },
  'contraception-sync-denied': {
    launch: REGULAR,
    route: SYNC,
    prepareState: (app) => enableSync(app, { permission: 'denied' }),
  },
  'contraception-sync-failed': {
    launch: SYNCED,
    route: SYNC,
    prepareState: (app) => changeFake(app, 'deviceCalendar', { isFailing: true }),
  },
  'contraception-sync-revoked': {
    launch: SYNCED,
    route: SYNC,
    prepareState: (app) => changeFake(app, 'deviceCalendar', { permission: 'denied' }),
  },
});
