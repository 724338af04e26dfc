import { captureStates } from '../captureStates';

const CONCEIVE = { scenario: 'conceive' };
const PERIMENOPAUSE = { scenario: 'perimenopause' };
const INSIGHTS = ['Tabs', { screen: 'Insights' }];
const CALENDAR = ['Tabs', { screen: 'Calendar' }];
const DAY_LOG = ['DayLog', { date: '2027-05-12' }];

const HOME_SCENARIOS = [
  'conceive',
  'conceive-before-window',
  'conceive-best-day',
  'conceive-empty',
  'conceive-period',
  'conceive-irregular',
  'conceive-due',
  'conceive-late',
  'conceive-stale',
  'conceive-positive-test',
  'perimenopause',
  'perimenopause-empty',
  'perimenopause-cycling',
  'perimenopause-confirm',
  'perimenopause-reached',
  'perimenopause-bleeding',
  'perimenopause-suspended',
];

captureStates({
  ...Object.fromEntries(HOME_SCENARIOS.map((scenario) => [`lifeStage-home-${scenario}`, { launch: { scenario } }])),
  'lifeStage-home-conceive-paused': {
    launch: { scenario: 'perimenopause-suspended' },
    route: ['ModeSwitch'],
    async prepareState(app) {
      await app.pressControl('radio', 'Try to conceive');
      await app.pressButton('Yes, I’ve stopped');
    },
  },
  'lifeStage-marker-removal': {
    launch: { scenario: 'perimenopause-reached' },
    prepareState: (app) => app.pressButton('Confirmed by mistake?'),
  },
  'lifeStage-mode-onboarding': { route: ['Onboarding', { stepIndex: 1 }] },
  'lifeStage-mode-switch': { launch: CONCEIVE, route: ['ModeSwitch'] },
  'lifeStage-mode-contraception': {
    launch: { scenario: 'perimenopause-suspended' },
    route: ['ModeSwitch'],
    prepareState: (app) => app.pressControl('radio', 'Follow my pregnancy'),
  },
  'lifeStage-chart': {
    launch: CONCEIVE,
    route: ['Fertility'],
    prepareState: (app) => app.pressControl('slider', 'Temperature chart'),
  },
  'lifeStage-chart-earlier': {
    launch: CONCEIVE,
    route: ['Fertility'],
    prepareState: (app) => app.pressButton('Earlier chart'),
  },
  'lifeStage-chart-few-readings': { launch: { scenario: 'conceive-period' }, route: ['Fertility'] },
  'lifeStage-chart-empty': { launch: { scenario: 'conceive-empty' }, route: ['Fertility'] },
  'lifeStage-temperature': { launch: CONCEIVE, route: ['TemperatureEntry'] },
  'lifeStage-temperature-error': {
    launch: CONCEIVE,
    route: ['TemperatureEntry'],
    async prepareState(app) {
      await app.enterText('Waking temperature', '63');
      await app.pressButton('Save');
    },
  },
  'lifeStage-tests': { launch: CONCEIVE, route: ['OvulationTests'] },
  'lifeStage-tests-empty': { launch: { scenario: 'conceive-empty' }, route: ['OvulationTests'] },
  'lifeStage-tests-form': { launch: CONCEIVE, route: ['OvulationTestForm', { date: '2027-05-06' }] },
  'lifeStage-guide': { launch: CONCEIVE, route: ['ConceiveGuide'] },
  'lifeStage-insights-conceive': { launch: CONCEIVE, route: INSIGHTS },
  'lifeStage-insights-conceive-empty': { launch: { scenario: 'conceive-before-window' }, route: INSIGHTS },
  'lifeStage-insights-perimenopause': { launch: PERIMENOPAUSE, route: INSIGHTS },
  'lifeStage-insights-perimenopause-year': {
    launch: PERIMENOPAUSE,
    route: INSIGHTS,
    prepareState: (app) => app.pressControl('radio', '12 months'),
  },
  'lifeStage-insights-perimenopause-empty': { launch: { scenario: 'perimenopause-empty' }, route: INSIGHTS },
  'lifeStage-calendar-conceive': { launch: CONCEIVE, route: CALENDAR },
  'lifeStage-calendar-perimenopause': { launch: PERIMENOPAUSE, route: CALENDAR },
  'lifeStage-day-log-conceive': { launch: CONCEIVE, route: DAY_LOG },
  'lifeStage-day-log-perimenopause': { launch: PERIMENOPAUSE, route: DAY_LOG },
});
