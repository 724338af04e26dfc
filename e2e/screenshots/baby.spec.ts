import { captureStates } from '../captureStates';

const NEWBORN = { scenario: 'baby-newborn' };
const SIX_WEEKS = { scenario: 'baby-six-weeks' };
const TWINS = { scenario: 'baby-twins' };
const BABY = { babyId: 'baby-a' };
const INSIGHTS = ['Tabs', { screen: 'Insights' }];

captureStates({
  'baby-home': { launch: SIX_WEEKS },
  'baby-home-feeding': {
    launch: NEWBORN,
    async prepareState(app) {
      await app.pressButton('Start sleep');
      await app.pressButton('Feed on the left');
      await app.advanceTime(432_000);
    },
  },
  'baby-home-undo': { launch: SIX_WEEKS, prepareState: (app) => app.pressButton('Feed on the left') },
  'baby-home-twins': { launch: TWINS },
  'baby-home-quadruplets': {
    launch: { scenario: 'empty' },
    route: ['BabySetup', { birthDate: '2027-05-10', babyCount: 4 }],
    prepareState: (app) => app.pressButton('Continue'),
  },
  'baby-sheet-bottle': { launch: SIX_WEEKS, prepareState: (app) => app.pressButton('Log a bottle') },
  'baby-sheet-diaper': { launch: SIX_WEEKS, prepareState: (app) => app.pressButton('Log a diaper') },
  'baby-sheet-long-feed': {
    launch: TWINS,
    async prepareState(app) {
      await app.advanceTime(4 * 3_600_000);
      await app.pressButton('Finish the feed');
    },
  },
  'baby-log-feeds': { launch: SIX_WEEKS, route: ['CareLog', { ...BABY, category: 'feeds' }] },
  'baby-log-diapers': { launch: SIX_WEEKS, route: ['CareLog', { ...BABY, category: 'diapers', date: '2027-04-20' }] },
  'baby-log-sleep': { launch: SIX_WEEKS, route: ['CareLog', { ...BABY, category: 'sleeps' }] },
  'baby-log-empty': { launch: NEWBORN, route: ['CareLog', { ...BABY, category: 'feeds' }] },
  'baby-form-breast': { launch: TWINS, route: ['FeedForm', { ...BABY, entryId: 'running-feed' }] },
  'baby-form-bottle-error': {
    launch: NEWBORN,
    route: ['FeedForm', BABY],
    async prepareState(app) {
      await app.pressControl('radio', 'Bottle');
      await app.enterText('Amount', '900');
      await app.pressButton('Save');
    },
  },
  'baby-form-feed-new': { launch: NEWBORN, route: ['FeedForm', BABY] },
  'baby-form-solids': {
    launch: NEWBORN,
    route: ['FeedForm', BABY],
    prepareState: (app) => app.pressControl('radio', 'Solids'),
  },
  'baby-form-measurement-error': {
    launch: NEWBORN,
    route: ['MeasurementForm', BABY],
    prepareState: (app) => app.pressButton('Save'),
  },
  'baby-form-sleep-error': {
    launch: NEWBORN,
    route: ['SleepForm', BABY],
    async prepareState(app) {
      await app.pickValue('Woke up', '2027-05-11');
      await app.pressButton('Save');
    },
  },
  'baby-form-diaper': { launch: NEWBORN, route: ['DiaperForm', BABY] },
  'baby-form-sleep': { launch: NEWBORN, route: ['SleepForm', BABY] },
  'baby-form-measurement': { launch: SIX_WEEKS, route: ['MeasurementForm', { ...BABY, entryId: 'baby-a-growth-42' }] },
  'baby-growth': { launch: SIX_WEEKS, route: ['Growth', BABY] },
  'baby-growth-year': {
    launch: { scenario: 'baby-year' },
    route: ['Growth', BABY],
    prepareState: (app) => app.pressControl('radio', 'Length'),
  },
  'baby-growth-pounds': { launch: { scenario: 'baby-us-units' }, route: ['Growth', BABY] },
  'baby-form-pounds': {
    launch: { scenario: 'baby-us-units' },
    route: ['MeasurementForm', { ...BABY, entryId: 'baby-a-growth-42' }],
  },
  'baby-growth-no-sex': { launch: TWINS, route: ['Growth', { babyId: 'baby-b' }] },
  'baby-growth-empty': { launch: NEWBORN, route: ['Growth', BABY] },
  'baby-insights': { launch: TWINS, route: INSIGHTS },
  'baby-insights-empty': { launch: NEWBORN, route: INSIGHTS },
  'baby-calendar': { launch: SIX_WEEKS, route: ['Tabs', { screen: 'Calendar' }] },
  'baby-setup': { launch: { scenario: 'empty' }, route: ['BabySetup', { birthDate: '2027-05-10', babyCount: 2 }] },
  'baby-setup-error': {
    launch: { scenario: 'empty' },
    route: ['BabySetup'],
    prepareState: (app) => app.pressButton('Continue'),
  },
  'baby-profiles': { launch: TWINS, route: ['Babies'] },
  'baby-profiles-empty': { launch: { scenario: 'postpartum-recovery' }, route: ['Babies'] },
  'baby-profile': { launch: SIX_WEEKS, route: ['BabyProfile', BABY] },
  'baby-warning-signs': { launch: SIX_WEEKS, route: ['WarningSigns'] },
  'baby-recovery': { launch: { scenario: 'postpartum-recovery' } },
  'baby-recovery-no-date': { launch: { scenario: 'postpartum-no-date' } },
  'baby-recovery-bleeding': { launch: { scenario: 'postpartum-bleeding' } },
  'baby-recovery-period': { launch: { scenario: 'postpartum-period' } },
});
