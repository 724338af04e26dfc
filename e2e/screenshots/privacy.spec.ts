import { captureStates } from '../captureStates';
import { confirmDeletion, enterPin, PASSPHRASE, resumeAfterTimeout, submitBackupForm } from '../privacyActions';

const REGULAR = { scenario: 'regular-cycles' };
const PIN_LOCK = { scenario: 'pin-lock' };
const PIN = '246810';

async function openNewBackup(app, passphrase) {
  await app.page.evaluate(() => {
    const { fileSystem } = globalThis.fakeServices;
    fileSystem.fileToPick = fileSystem.sharedFiles[0];
  });
  await app.advanceTime(10_000);
  await app.openRoute('Restore');
  await app.pressButton('Choose a file');
  await app.enterText('Passphrase', passphrase);
  await app.pressButton('Open the backup');
}

async function saveBackup(app) {
  await app.openRoute('Backup');
  await submitBackupForm(app);
  await app.pressButton('Yes, it’s saved');
}

captureStates({
  'privacy-lock': { launch: { scenario: 'device-lock' }, prepareState: (app) => resumeAfterTimeout(app, 'failed') },
  'privacy-lock-pin': { launch: PIN_LOCK, prepareState: (app) => enterPin(app, '24') },
  'privacy-lock-throttled': {
    launch: PIN_LOCK,
    async prepareState(app) {
      for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) {
        await enterPin(app, '111111');
        await app.page.getByRole('alert').waitFor();
      }
      await enterPin(app, '111111');
    },
  },
  'privacy-lock-forgotten': { launch: PIN_LOCK, prepareState: (app) => app.pressButton('Forgot your PIN?') },
  'privacy-lock-settings': { launch: PIN_LOCK, route: ['LockSettings'], prepareState: (app) => enterPin(app, PIN) },
  'privacy-pin-setup': { launch: REGULAR, route: ['PinSetup'] },
  'privacy-pin-mismatch': {
    launch: REGULAR,
    route: ['PinSetup'],
    prepareState: (app) => enterPin(app, `${PIN}111111`),
  },
  'privacy-pin-dialog': {
    launch: PIN_LOCK,
    route: ['LockSettings'],
    async prepareState(app) {
      await enterPin(app, PIN);
      await app.pressControl('switch', 'App lock');
    },
  },
  'privacy-discreet': { launch: REGULAR, route: ['DiscreetMode'] },
  'privacy-onboarding-lock': { route: ['Onboarding', { stepIndex: 5 }] },
  'privacy-onboarding-analytics': { route: ['Onboarding', { stepIndex: 6 }] },
  'privacy-backup': { launch: REGULAR, route: ['Backup'] },
  'privacy-backup-invalid': {
    launch: REGULAR,
    route: ['Backup'],
    prepareState: (app) => app.pressButton('Encrypt and save'),
  },
  'privacy-backup-shared': { launch: REGULAR, route: ['Backup'], prepareState: submitBackupForm },
  'privacy-backup-progress': {
    launch: REGULAR,
    route: ['Backup'],
    async prepareState(app) {
      await app.page.evaluate(() => {
        globalThis.fakeServices.backupArchive.writeArchive = () => new Promise(() => undefined);
      });
      await submitBackupForm(app);
    },
  },
  'privacy-backup-failed': {
    launch: REGULAR,
    route: ['Backup'],
    async prepareState(app) {
      await app.page.evaluate(() => void Object.assign(globalThis.fakeServices.disk, { isFull: true }));
      await submitBackupForm(app);
    },
  },
  'privacy-restore': { route: ['Restore'] },
  'privacy-restore-foreign': {
    route: ['Restore'],
    async prepareState(app) {
      await app.page.evaluate(() => {
        globalThis.fakeServices.fileSystem.fileToPick = { name: 'a.csv', bytes: new TextEncoder().encode('date,flow') };
      });
      await app.pressButton('Choose a file');
    },
  },
  'privacy-restore-wrong-passphrase': {
    launch: REGULAR,
    async prepareState(app) {
      await saveBackup(app);
      await openNewBackup(app, 'another passphrase');
    },
  },
  'privacy-restore-review': {
    launch: { scenario: 'period-due' },
    async prepareState(app) {
      await saveBackup(app);
      await app.pressButton('Period started');
      await openNewBackup(app, PASSPHRASE);
    },
  },
  'privacy-restore-review-photos': {
    launch: { scenario: 'pregnancy' },
    async prepareState(app) {
      await saveBackup(app);
      await openNewBackup(app, PASSPHRASE);
    },
  },
  'privacy-delete': { launch: REGULAR, route: ['DeleteData'] },
  'privacy-delete-confirmation': {
    launch: REGULAR,
    route: ['DeleteData'],
    prepareState: (app) => app.pressButton('Delete everything'),
  },
  'privacy-delete-report': {
    launch: REGULAR,
    route: ['DeleteData'],
    async prepareState(app) {
      await app.page.evaluate(() => {
        globalThis.fakeServices.fileSystem.deleteAllFiles = () => Promise.reject(new Error('injected failure'));
      });
      await confirmDeletion(app);
    },
  },
  'privacy-delete-unreadable': { launch: { ...REGULAR, database: 'keyMissing' }, route: ['DeleteData'] },
  'privacy-overview': { launch: { scenario: 'analytics-on' }, route: ['Privacy'] },
  'privacy-overview-statistics': {
    launch: { scenario: 'analytics-on' },
    route: ['Privacy'],
    prepareState: (app) => app.pressButton('What statistics include'),
  },
  'privacy-backup-suggestion': { launch: { scenario: 'backup-overdue' } },
  'privacy-settings': { launch: { scenario: 'backup-overdue' }, route: ['Tabs', { screen: 'Settings' }] },
});
