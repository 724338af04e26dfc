import { captureStates } from '../captureStates';

const FREE = { scenario: 'regular-cycles' };
const TRIAL = { scenario: 'theme-trial' };
const REPORT = { launch: { scenario: 'doctor-report' }, route: ['DoctorReport'] };
const BUY_BUTTON_NAME = /€14\.99/;

function configureStore(app, fields) {
  return app.page.evaluate((values) => void Object.assign(globalThis.fakeServices.paymentProvider, values), fields);
}

function createPaymentState(storeFields, buttonName = BUY_BUTTON_NAME, elapsedMilliseconds = 1000) {
  return {
    launch: FREE,
    route: ['Premium'],
    async prepareState(app) {
      await app.getControl('button', BUY_BUTTON_NAME).waitFor();
      await configureStore(app, storeFields);
      await app.pressButton(buttonName);
      await app.advanceTime(elapsedMilliseconds);
    },
  };
}

captureStates({
  'premium-offer': { launch: FREE, route: ['Premium'] },
  'premium-success': createPaymentState({}),
  'premium-no-price': {
    launch: FREE,
    async prepareState(app) {
      await configureStore(app, { connection: 'offline' });
      await app.openRoute('Premium');
    },
  },
  'premium-in-progress': createPaymentState({ connection: 'unresponsive' }),
  'premium-refused': createPaymentState({ purchaseOutcome: 'refused' }),
  'premium-cancelled': createPaymentState({ purchaseOutcome: 'cancelled' }),
  'premium-pending': createPaymentState({ purchaseOutcome: 'pending' }),
  'premium-offline': createPaymentState({ connection: 'offline' }),
  'premium-unavailable': createPaymentState({ connection: 'unavailable' }),
  'premium-timeout': createPaymentState({ connection: 'unresponsive' }, BUY_BUTTON_NAME, 30_000),
  'premium-not-owned': createPaymentState({}, 'Restore my purchase'),
  'premium-restored': {
    launch: FREE,
    route: ['Premium'],
    async prepareState(app) {
      await app.page.evaluate(() => globalThis.fakeServices.paymentProvider.setOwnership('account'));
      await app.pressButton('Restore my purchase');
      await app.advanceTime(1000);
    },
  },
  'premium-themes': {
    launch: FREE,
    route: ['Themes'],
    prepareState: (app) => app.pressControl('radio', 'Sage'),
  },
  'premium-themes-trial': { launch: TRIAL, route: ['Themes'] },
  'premium-themes-owned': {
    launch: { ...FREE, premium: true },
    route: ['Themes'],
    prepareState: (app) => app.pressControl('radio', 'Midnight'),
  },
  'premium-home-ad': { launch: TRIAL },
  'premium-settings': { launch: TRIAL, route: ['Tabs', { screen: 'Settings' }] },
  'premium-report': REPORT,
  'premium-report-dates': { ...REPORT, prepareState: (app) => app.pressButton('Dates covered') },
  'premium-report-details': { ...REPORT, prepareState: (app) => app.pressButton('Details to add') },
  'premium-report-locked': { launch: FREE, route: ['DoctorReport'] },
  'premium-report-empty': { launch: { scenario: 'empty', premium: true }, route: ['DoctorReport'] },
  'premium-report-failed': {
    launch: { scenario: 'first-period', premium: true },
    route: ['DoctorReport'],
    async prepareState(app) {
      await app.page.evaluate(() => (globalThis.fakeServices.disk.isFull = true));
      await app.pressButton('Create PDF');
    },
  },
});
