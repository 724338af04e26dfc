import { captureStates } from '../captureStates';

const FREE = { scenario: 'regular-cycles' };
const PREMIUM = { ...FREE, premium: true };
const INSIGHTS = ['Tabs', { screen: 'Insights' }];
const FORECAST = ['Forecast'];
const REVIEW = ['CycleReview', { startDate: '2027-01-30' }];

captureStates({
  'insights-tab': { launch: PREMIUM, route: INSIGHTS },
  'insights-tab-energy': {
    launch: PREMIUM,
    route: INSIGHTS,
    prepareState: (app) => app.pressControl('radio', 'Energy'),
  },
  'insights-tab-free': { launch: FREE, route: INSIGHTS },
  'insights-tab-irregular': { launch: { scenario: 'long-cycles', premium: true }, route: INSIGHTS },
  'insights-tab-first-cycle': { launch: { scenario: 'first-cycle', premium: true }, route: INSIGHTS },
  'insights-tab-conceive': { launch: { scenario: 'conceive' }, route: INSIGHTS },
  'insights-tab-empty': { launch: { scenario: 'empty' }, route: INSIGHTS },
  'insights-forecast': { launch: PREMIUM, route: FORECAST, prepareState: (app) => app.pickValue('From', '2027-07-24') },
  'insights-forecast-free': { launch: FREE, route: FORECAST },
  'insights-forecast-locked': {
    launch: FREE,
    route: FORECAST,
    prepareState: (app) => app.pickValue('From', '2027-09-01'),
  },
  'insights-forecast-irregular': {
    launch: { scenario: 'irregular-cycles', premium: true },
    route: FORECAST,
    prepareState: (app) => app.pickValue('From', '2027-09-10'),
  },
  'insights-forecast-due': { launch: { scenario: 'period-due' }, route: FORECAST },
  'insights-forecast-late': { launch: { scenario: 'period-late' }, route: FORECAST },
  'insights-forecast-empty': { launch: { scenario: 'empty' }, route: FORECAST },
  'insights-review': { launch: PREMIUM, route: REVIEW },
  'insights-review-free': { launch: FREE, route: REVIEW },
  'insights-review-notable': {
    launch: { scenario: 'health-notices', premium: true },
    route: ['CycleReview', { startDate: '2027-04-03' }],
  },
  'insights-review-unlogged': {
    launch: { scenario: 'missed-period', premium: true },
    route: ['CycleReview', { startDate: '2027-03-29' }],
  },
  'insights-review-missed-period': {
    launch: { scenario: 'missed-period', premium: true },
    route: ['CycleReview', { startDate: '2026-12-07' }],
  },
  'insights-review-first-cycle': {
    launch: { scenario: 'first-cycle', premium: true },
    prepareState: (app) => app.pressButton('Your cycle review is ready'),
  },
  'insights-review-changed': { launch: FREE, route: ['CycleReview', { startDate: '2027-01-01' }] },
  'insights-history': { launch: { scenario: 'missed-period' }, route: ['CycleHistory'] },
  'insights-history-interrupted': { launch: { scenario: 'interrupted-history' }, route: ['CycleHistory'] },
  'insights-history-empty': { launch: { scenario: 'empty' }, route: ['CycleHistory'] },
  'insights-track-record': { launch: { scenario: 'ten-years' }, route: ['TrackRecord'] },
  'insights-track-record-empty': { launch: { scenario: 'first-cycle' }, route: ['TrackRecord'] },
  'insights-home-pattern': { launch: { scenario: 'near-pattern', premium: true } },
  'insights-home-missed-period': { launch: { scenario: 'missed-period' } },
  'insights-home-notices': { launch: { scenario: 'health-notices' } },
});
