import { captureStates } from '../captureStates';

const WEEK_24 = { scenario: 'pregnancy' };
const EARLY = { scenario: 'pregnancy-early' };
const TERM = { scenario: 'pregnancy-term' };
const PREGNANCY = { pregnancyId: 'pregnancy' };

async function logKicks(app, kickCount) {
  for (let index = 0; index < kickCount; index += 1) {
    await app.pressButton('I felt a kick');
    await app.advanceTime(110_000);
  }
}

captureStates({
  'pregnancy-home': { launch: WEEK_24 },
  'pregnancy-home-few-kicks': { launch: { scenario: 'pregnancy-few-kicks' } },
  'pregnancy-home-contraction-alert': { launch: { scenario: 'pregnancy-labor' } },
  'pregnancy-home-bleeding': { launch: { scenario: 'pregnancy-bleeding' } },
  'pregnancy-home-contraception': {
    launch: { scenario: 'pill' },
    route: ['PregnancySetup'],
    prepareState: (app) => app.pressButton('Save'),
  },
  'pregnancy-home-post-term': { launch: { scenario: 'pregnancy-post-term' } },
  'pregnancy-home-no-dates': { launch: { scenario: 'pregnancy-no-dates' } },
  'pregnancy-setup': { launch: { scenario: 'period-late' }, route: ['PregnancySetup'] },
  'pregnancy-setup-transfer': {
    launch: EARLY,
    route: ['PregnancySetup'],
    prepareState: (app) => app.pressControl('radio', 'Embryo transfer'),
  },
  'pregnancy-setup-error': {
    launch: { scenario: 'pregnancy-no-dates' },
    route: ['Onboarding', { stepIndex: 2 }],
    async prepareState(app) {
      await app.pressControl('radio', 'Ultrasound');
      await app.pressButton('Continue');
    },
  },
  'pregnancy-week': { launch: { scenario: 'pregnancy-twins' }, route: ['PregnancyWeek', { weekNumber: 32 }] },
  'pregnancy-week-first': { launch: EARLY, route: ['PregnancyWeek', { weekNumber: 1 }] },
  'pregnancy-kicks-idle': { launch: EARLY, route: ['KickCounter'] },
  'pregnancy-kicks-timed-out': { launch: { scenario: 'pregnancy-few-kicks' }, route: ['KickCounter'] },
  'pregnancy-kicks-running': { launch: TERM, route: ['KickCounter'], prepareState: (app) => logKicks(app, 4) },
  'pregnancy-kicks-permission': {
    launch: TERM,
    route: ['KickCounter'],
    async prepareState(app) {
      await app.page.evaluate(() => (globalThis.fakeServices.reminderScheduler.permission = 'undetermined'));
      await logKicks(app, 1);
    },
  },
  'pregnancy-kicks-completed': {
    launch: { scenario: 'pregnancy-twins' },
    route: ['KickCounter'],
    prepareState: (app) => logKicks(app, 10),
  },
  'pregnancy-kick-history': { launch: TERM, route: ['KickHistory', PREGNANCY] },
  'pregnancy-kick-session': {
    launch: TERM,
    route: ['KickCounter'],
    prepareState: (app) => app.pressButton(/^10 .* 18/),
  },
  'pregnancy-contractions-running': {
    launch: TERM,
    route: ['ContractionTimer'],
    async prepareState(app) {
      await app.pressButton('Start');
      await app.advanceTime(42_000);
    },
  },
  'pregnancy-contractions-preterm': { launch: WEEK_24, route: ['ContractionTimer'] },
  'pregnancy-contractions-alert': { launch: { scenario: 'pregnancy-labor' }, route: ['ContractionTimer'] },
  'pregnancy-contraction-history': { launch: TERM, route: ['ContractionHistory', PREGNANCY] },
  'pregnancy-contraction-form': { launch: TERM, route: ['Contraction', { contractionId: 'contraction-7' }] },
  'pregnancy-contraction-overlap': {
    launch: TERM,
    route: ['Contraction', { contractionId: 'contraction-7' }],
    async prepareState(app) {
      await app.pickValue('Time', '09:28');
      await app.pressButton('Save');
    },
  },
  'pregnancy-contraction-history-empty': { launch: EARLY, route: ['ContractionHistory', PREGNANCY] },
  'pregnancy-appointment-error': {
    launch: EARLY,
    route: ['Appointment', PREGNANCY],
    prepareState: (app) => app.pressButton('Save'),
  },
  'pregnancy-appointments': { launch: WEEK_24, route: ['Appointments'] },
  'pregnancy-appointments-empty': { launch: EARLY, route: ['Appointments'] },
  'pregnancy-appointment-form': {
    launch: WEEK_24,
    route: ['Appointment', { ...PREGNANCY, appointmentId: 'appointment-2' }],
  },
  'pregnancy-photos': { launch: WEEK_24, route: ['BumpPhotos', PREGNANCY] },
  'pregnancy-photos-denied': {
    launch: EARLY,
    route: ['BumpPhotos', PREGNANCY],
    async prepareState(app) {
      await app.page.evaluate(() => (globalThis.fakeServices.photoPicker.outcome = 'permissionDenied'));
      await app.pressButton('Camera');
    },
  },
  'pregnancy-photo': { launch: WEEK_24, route: ['BumpPhoto', { ...PREGNANCY, photoId: 'photo-3' }] },
  'pregnancy-photo-comparison': { launch: WEEK_24, route: ['BumpComparison', PREGNANCY] },
  'pregnancy-warning-signs': { launch: WEEK_24, route: ['WarningSigns'] },
  'pregnancy-warning-signs-after-loss': { launch: { scenario: 'pregnancy-loss' }, route: ['WarningSigns'] },
  'pregnancy-end': {
    launch: TERM,
    route: ['EndPregnancy'],
    prepareState: (app) => app.pressControl('switch', 'I gave birth'),
  },
  'pregnancy-delete': {
    launch: EARLY,
    route: ['EndPregnancy'],
    async prepareState(app) {
      await app.pressControl('radio', 'Delete them');
      await app.pressButton('Save');
    },
  },
  'pregnancy-phone-number': {
    launch: EARLY,
    route: ['WarningSigns'],
    async prepareState(app) {
      await app.pressButton('Add your maternity unit’s number');
      await app.enterText('Phone number', 'Midwife');
      await app.pressButton('Save');
    },
  },
  'pregnancy-unavailable': { launch: { scenario: 'pregnancy-loss' }, route: ['KickCounter'] },
  'pregnancy-home-after-loss': { launch: { scenario: 'pregnancy-loss' } },
  'pregnancy-list': { launch: { scenario: 'pregnancy-past' }, route: ['Pregnancies'] },
  'pregnancy-list-several': {
    launch: { scenario: 'pregnancy-history' },
    route: ['Pregnancies'],
    prepareState: (app) => app.pressControl('switch', 'Show hidden entries'),
  },
  'pregnancy-list-empty': { launch: { scenario: 'empty' }, route: ['Pregnancies'] },
  'pregnancy-past': { launch: { scenario: 'pregnancy-past' }, route: ['PastPregnancy', PREGNANCY] },
  'pregnancy-insights': { launch: TERM, route: ['Tabs', { screen: 'Insights' }] },
  'pregnancy-calendar': { launch: WEEK_24, route: ['Tabs', { screen: 'Calendar' }] },
});
