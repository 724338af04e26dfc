import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/dates/localDate';
import { toBytes } from '@test/importFiles';
import { PASSPHRASE } from '@test/privacyActions';
import { parseWallClock } from '@test/reminderBuilders';
import { advanceTime, resumeAfterBackground } from '@test/renderApp';
import { chooseMode, enterText, pickValue, pressButton, pressControl } from '@test/userActions';

const PERIODS_CSV = `Start,End
2026-11-09,2026-11-13
2026-12-07,2026-12-11
2027-01-04,2027-01-08
2027-02-01,2027-02-05
2027-03-01,2027-03-05
2027-03-29,2027-04-02
2027-04-26,2027-04-30`;

function resumeOnDate(services, date) {
  return resumeAfterBackground(services, parseWallClock(`${date} 08:00`) - services.clock.now);
}

async function openSetting(name) {
  await pressControl('tab', 'Settings');
  await pressButton(name);
}

async function importHistory(services) {
  services.fileSystem.fileToPick = { name: 'periods.csv', bytes: toBytes(PERIODS_CSV) };
  await pressButton('Restore or import my data');
  await pressButton(/^Import from another app/);
  await pressButton('Choose a file');
  await pressButton('Import 35 days');
  await pressButton('Continue');
  await pressButton('I understand');
  // Mode, last period, usual lengths, birth control, lock and analytics all keep their defaults.
  for (let stepIndex = 0; stepIndex < 6; stepIndex += 1) {
    await pressButton('Continue');
  }
}

async function enableSyncAndReminders(services) {
  await openSetting(/^Calendar sync/);
  await pressControl('switch', 'Add predicted periods');
  await pressButton('Turn on sync');
  await pressControl('switch', 'Fertile windows too');
  await pressButton('Back');
  await pressButton(/^Reminders/);
  await pressControl('switch', /^Period soon/);
  await pressControl('switch', /^Fertile window/);
  await advanceTime(services, 1000);
  await pressControl('switch', /^Discreet mode/);
  await pressButton('Continue');
  await pressButton('Back');
  await pressControl('tab', 'Today');
}

async function startPill(services) {
  await resumeOnDate(services, '2027-05-24');
  await pressButton('Period started');
  await openSetting(/^Birth control/);
  await pressButton(/^Pill/);
  await pressButton('Save');
  await pressButton('Back');
  await pressControl('tab', 'Today');
  await resumeOnDate(services, '2027-06-01');
  await pressButton('Mark as taken');
}

async function stopPill(services) {
  await resumeOnDate(services, '2027-06-16');
  await pressButton('Log bleeding');
  await resumeOnDate(services, '2027-07-12');
  await chooseMode(/^Try to conceive/);
  await pressButton('Yes, I’ve stopped');
}

async function logWithdrawalBleed(services) {
  await resumeOnDate(services, '2027-07-15');
  await pressButton('Log bleeding');
}

async function logPeriodAfterPill(services) {
  await resumeOnDate(services, '2027-08-16');
  await pressButton('Period started');
}

async function chartTemperatureRise(services) {
  const temperatures = ['36.4', '36.3', '36.4', '36.4', '36.3', '36.4', '36.7', '36.7', '36.8'];
  for (const [index, temperature] of temperatures.entries()) {
    await resumeOnDate(services, addDays('2027-08-27', index));
    await pressButton(/^Temperature, /);
    await enterText('Waking temperature', temperature);
    await pressButton('Save');
  }
}

async function startPregnancy(services) {
  await resumeOnDate(services, '2027-09-20');
  await pressButton('Log a pregnancy test');
  await pressControl('radio', 'Pregnancy test, Positive');
  await pressButton('Save');
  await pressButton('Use pregnancy mode');
  await pressButton('Save');
  await pressButton(/^Appointments/);
  await pressButton('Add an appointment');
  await enterText('What is it for?', 'Scan');
  await pickValue(/^Date/, '2027-10-25');
  await pressButton('Save');
  await pressButton('Back');
}

async function endPregnancyAtEightWeeks(services) {
  await resumeOnDate(services, '2027-10-11');
  await pressButton(/^This pregnancy has ended/);
  await pressButton('Save');
}

async function logPeriodAfterLoss(services) {
  await resumeOnDate(services, '2027-11-15');
  await pressButton('Period started');
}

async function startTwinPregnancy(services) {
  await resumeOnDate(services, '2028-01-10');
  await chooseMode(/^Follow my pregnancy/);
  await pressControl('radio', 'Number of babies, 2');
  await pressButton('Save');
}

async function logMediumFlow() {
  await pressButton(/^How is today/);
  await pressControl('radio', 'Medium');
  await pressButton('Save');
}

async function reportBirth(services) {
  await resumeOnDate(services, '2028-08-01');
  await pressButton(/^This pregnancy has ended/);
  await pressControl('switch', /^I gave birth/);
  await pressButton('Save and add a baby profile');
  await pressButton('Continue');
  await resumeOnDate(services, '2028-08-15');
  await logMediumFlow();
}

async function logPeriodAfterBirth(services) {
  await resumeOnDate(services, '2029-02-05');
  await logMediumFlow();
  await pressButton('Yes, my period');
}

async function enterPerimenopause(services) {
  await resumeOnDate(services, '2045-01-23');
  await chooseMode(/^Track perimenopause/);
  await pressButton('Period started');
  await resumeOnDate(services, '2045-03-06');
  await pressButton('Period started');
  await resumeOnDate(services, '2045-03-20');
}

async function createBackup() {
  await openSetting(/^Make a backup/);
  await enterText('Passphrase', PASSPHRASE);
  await enterText('Repeat the passphrase', PASSPHRASE);
  await pressButton('Encrypt and save');
  await pressButton('Yes, it’s saved');
  await pressControl('tab', 'Today');
}

async function deleteAllData() {
  await openSetting(/^Delete all data/);
  await pressButton('Delete everything');
  await pressButton('Yes, delete everything');
}

async function restoreBackup({ fileSystem }) {
  fileSystem.fileToPick = fileSystem.sharedFiles.at(-1);
  await pressButton('Restore or import my data');
  await pressButton(/^Restore a backup/);
  await pressButton('Choose a file');
  await enterText('Passphrase', PASSPHRASE);
  await pressButton('Open the backup');
  await pressButton('Restore this backup');
  await screen.findByRole('tab', { name: 'Today' });
}

/** One history in chronological order, from a fresh install on 12 May 2027. Each step ends on a root screen. */
export const JOURNEY_STEPS = {
  importHistory,
  enableSyncAndReminders,
  startPill,
  stopPill,
  logWithdrawalBleed,
  logPeriodAfterPill,
  chartTemperatureRise,
  startPregnancy,
  endPregnancyAtEightWeeks,
  logPeriodAfterLoss,
  startTwinPregnancy,
  reportBirth,
  logPeriodAfterBirth,
  enterPerimenopause,
  createBackup,
  deleteAllData,
  restoreBackup,
};
