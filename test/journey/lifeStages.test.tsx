import { screen } from '@testing-library/react-native';

import { readRecords } from '@test/committedData';

import { advanceJourney } from './advanceJourney';
import { readSchedule } from './readSchedule';

const PAUSED_SCHEDULE = { calendar: [], forecast: 'paused', reminders: [], deviceEvents: [] };

const IMPORTED_SCHEDULE = {
  calendar: [
    '26 April: Period',
    '10 May: Likely ovulation',
    '24 May: Predicted bleeding',
    '7 June: Likely ovulation',
    '21 June: Predicted bleeding',
  ],
  forecast: ['24 May to 28 May 2027, give or take 2 days', '21 June to 25 June 2027, give or take 3 days'],
  reminders: [],
  deviceEvents: [],
};

const PERIMENOPAUSE_SCHEDULE = {
  calendar: ['6 March: Period', '7 March: Predicted bleeding', '3 April: Predicted bleeding'],
  forecast: ['3 April to 7 April 2045, give or take 6 days', '1 May to 5 May 2045, give or take 10 days'],
  reminders: ['2045-04-01 09:00 Your period may start soon', '2045-04-29 09:00 Your period may start soon'],
  deviceEvents: ['2045-04-03 Predicted period', '2045-05-01 Predicted period'],
};

function expectVisibleTexts(...texts) {
  texts.forEach((text) => expect(screen.getByText(text)).toBeVisible());
}

describe('one history through every life stage', () => {
  test('an import gives a forecast, and turns on neither reminders nor sync', async () => {
    const services = await advanceJourney('importHistory');

    expectVisibleTexts('Mon 24 May, ± 2 days', 'High confidence');
    expect(await readSchedule(services)).toEqual(IMPORTED_SCHEDULE);
  });

  test('sync and reminders follow the imported forecast', async () => {
    const services = await advanceJourney('enableSyncAndReminders');

    expectVisibleTexts('Mon 24 May, ± 2 days');
    expect(await readSchedule(services)).toEqual({
      ...IMPORTED_SCHEDULE,
      reminders: [
        '2027-05-22 09:00 Your period may start soon',
        '2027-06-02 09:00 Your fertile window may start today',
        '2027-06-19 09:00 Your period may start soon',
      ],
      deviceEvents: [
        '2027-05-24 Predicted period',
        '2027-06-02 Estimated fertile window',
        '2027-06-21 Predicted period',
      ],
    });
  });

  test('the pill replaces periods and fertile windows with withdrawal bleeds', async () => {
    const services = await advanceJourney('startPill');

    expectVisibleTexts('Withdrawal bleed in', 'Low confidence', 'Pill 9 taken');
    expect(await readSchedule(services)).toEqual({
      calendar: [
        '31 May: Hormone day',
        '16 June: Predicted bleeding',
        '21 June: Hormone day',
        '14 July: Predicted bleeding',
        '19 July: Hormone day',
      ],
      forecast: ['16 June to 20 June 2027, give or take 2 days', '14 July to 18 July 2027, give or take 2 days'],
      reminders: [
        '2027-06-02 09:00 Take your pill',
        '2027-06-03 09:00 Take your pill',
        '2027-06-04 09:00 Take your pill',
      ],
      deviceEvents: ['2027-06-16 Predicted withdrawal bleed', '2027-07-14 Predicted withdrawal bleed'],
    });
  });

  test('stopping the pill pauses predictions and ends its reminders', async () => {
    const services = await advanceJourney('stopPill');

    expectVisibleTexts('Conceive', 'Predictions are paused', /Pregnancy is possible before it/);
    expect(await readSchedule(services)).toEqual({ ...PAUSED_SCHEDULE, calendar: ['28 June: Hormone day'] });
  });

  test('a bleed 3 days after stopping the pill keeps predictions paused', async () => {
    const services = await advanceJourney('logWithdrawalBleed');

    expectVisibleTexts('Withdrawal bleed', 'Predictions are paused');
    expect(await readSchedule(services)).toEqual({
      ...PAUSED_SCHEDULE,
      calendar: ['28 June: Hormone day', '15 July: Withdrawal bleed', '16 July: Predicted bleeding'],
    });
  });

  test('the first period after the pill resumes predictions with low confidence', async () => {
    const services = await advanceJourney('logPeriodAfterPill');

    expectVisibleTexts(/^Next: Mon 13 Sept?, ± 2 days/, 'Low confidence');
    expect(await readSchedule(services)).toEqual({
      calendar: [
        '16 August: Period',
        '17 August: Predicted bleeding',
        '30 August: Likely ovulation',
        '13 September: Predicted bleeding',
        '27 September: Likely ovulation',
      ],
      forecast: [
        '13 September to 17 September 2027, give or take 2 days',
        '11 October to 15 October 2027, give or take 3 days',
      ],
      reminders: [
        '2027-08-25 09:00 Your fertile window may start today',
        '2027-09-11 09:00 Your period may start soon',
        '2027-09-22 09:00 Your fertile window may start today',
      ],
      deviceEvents: [
        '2027-08-25 Estimated fertile window',
        '2027-09-13 Predicted period',
        '2027-09-22 Estimated fertile window',
        '2027-10-11 Predicted period',
      ],
    });
  });

  test('a temperature rise on 2 September moves every prediction 2 days later', async () => {
    const services = await advanceJourney('chartTemperatureRise');

    expectVisibleTexts(/^Ovulation confirmed around 1 Sept?$/);
    expect(await readSchedule(services)).toEqual({
      calendar: [
        '1 September: Likely ovulation',
        '15 September: Predicted bleeding',
        '29 September: Likely ovulation',
        '13 October: Predicted bleeding',
      ],
      forecast: [
        '15 September to 19 September 2027, give or take 2 days',
        '13 October to 17 October 2027, give or take 3 days',
      ],
      reminders: [
        '2027-09-13 09:00 Your period may start soon',
        '2027-09-24 09:00 Your fertile window may start today',
        '2027-10-11 09:00 Your period may start soon',
      ],
      deviceEvents: [
        '2027-09-15 Predicted period',
        '2027-09-24 Estimated fertile window',
        '2027-10-13 Predicted period',
      ],
    });
  });

  test('a pregnancy withdraws every prediction and leaves only its appointment', async () => {
    const services = await advanceJourney('startPregnancy');

    expectVisibleTexts('5 weeks, 0 days', 'Due 22 May');
    expect(await readSchedule(services)).toEqual({
      ...PAUSED_SCHEDULE,
      calendar: ['25 October: Appointment'],
      reminders: ['2027-10-25 08:00 Scan'],
    });
  });

  test('a loss at 8 weeks removes the appointment and keeps the warning signs', async () => {
    const services = await advanceJourney('endPregnancyAtEightWeeks');

    expectVisibleTexts('Predictions are paused', 'When to call right away');
    expect(await readSchedule(services)).toEqual(PAUSED_SCHEDULE);
  });

  test('the first period after the loss is predicted from the cycles before it', async () => {
    const services = await advanceJourney('logPeriodAfterLoss');

    expectVisibleTexts('Next: Mon 13 Dec, ± 2 days', 'Low confidence');
    expect(await readSchedule(services)).toEqual({
      calendar: [
        '15 November: Period',
        '16 November: Predicted bleeding',
        '29 November: Likely ovulation',
        '13 December: Predicted bleeding',
        '27 December: Likely ovulation',
      ],
      forecast: [
        '13 December to 17 December 2027, give or take 2 days',
        '10 January to 14 January 2028, give or take 3 days',
      ],
      reminders: [
        '2027-11-24 09:00 Your fertile window may start today',
        '2027-12-11 09:00 Your period may start soon',
        '2027-12-22 09:00 Your fertile window may start today',
      ],
      deviceEvents: [
        '2027-11-24 Estimated fertile window',
        '2027-12-13 Predicted period',
        '2027-12-22 Estimated fertile window',
        '2028-01-10 Predicted period',
      ],
    });
  });

  test('a twin pregnancy is dated from the period after the loss', async () => {
    const services = await advanceJourney('startTwinPregnancy');

    expectVisibleTexts('8 weeks, 0 days', '21 August 2028 · 2 babies');
    expect(await readSchedule(services)).toEqual(PAUSED_SCHEDULE);
  });

  test('bleeding 2 weeks after the birth of twins starts no cycle', async () => {
    const services = await advanceJourney('reportBirth');

    expectVisibleTexts('2 weeks old', 'Baby 2', 'Bleeding after birth isn’t a period');
    expect(await readSchedule(services)).toEqual({
      ...PAUSED_SCHEDULE,
      calendar: ['15 August: Spotting or other bleeding'],
    });
  });

  test('a confirmed period 6 months after the birth resumes predictions', async () => {
    const services = await advanceJourney('logPeriodAfterBirth');

    expectVisibleTexts('Next: Mon 5 Mar, ± 2 days', 'Low confidence');
    expect(await readSchedule(services)).toEqual({
      calendar: [
        '5 February: Period',
        '6 February: Predicted bleeding',
        '19 February: Likely ovulation',
        '5 March: Predicted bleeding',
        '19 March: Likely ovulation',
      ],
      forecast: ['5 March to 9 March 2029, give or take 2 days', '2 April to 6 April 2029, give or take 3 days'],
      reminders: [
        '2029-02-14 09:00 Your fertile window may start today',
        '2029-03-03 09:00 Your period may start soon',
        '2029-03-14 09:00 Your fertile window may start today',
      ],
      deviceEvents: [
        '2029-02-14 Estimated fertile window',
        '2029-03-05 Predicted period',
        '2029-03-14 Estimated fertile window',
        '2029-04-02 Predicted period',
      ],
    });
  });

  test('perimenopause, 16 years later, predicts periods without fertile windows', async () => {
    const services = await advanceJourney('enterPerimenopause');

    expectVisibleTexts('351 days to 12 months', '28 Mar – 9 Apr');
    expect(await readSchedule(services)).toEqual(PERIMENOPAUSE_SCHEDULE);
  });

  test('a backup changes no prediction', async () => {
    const services = await advanceJourney('createBackup');

    expectVisibleTexts('Backup complete', '28 Mar – 9 Apr');
    expect(await readSchedule(services)).toEqual(PERIMENOPAUSE_SCHEDULE);
  });

  test('deleting all data leaves onboarding, no reminder and no device calendar', async () => {
    const { deviceCalendar, reminderScheduler } = await advanceJourney('deleteAllData');

    expectVisibleTexts('Get started');
    expect(reminderScheduler.pendingReminders).toEqual([]);
    expect(deviceCalendar.calendars).toEqual([]);
  });

  test('a restore brings back the forecast and reminders, and leaves sync off', async () => {
    const services = await advanceJourney('restoreBackup');

    expectVisibleTexts('351 days to 12 months', '28 Mar – 9 Apr');
    expect(await readSchedule(services)).toEqual({ ...PERIMENOPAUSE_SCHEDULE, deviceEvents: [] });
  });

  test('a restore brings back both pregnancies', async () => {
    const services = await advanceJourney('restoreBackup');

    expect(await readRecords(services, 'pregnancies')).toMatchObject([
      { gestationalStartDate: '2027-08-16', endDate: '2027-10-11', hasEndedInBirth: false },
      { gestationalStartDate: '2027-11-15', endDate: '2028-08-01', hasEndedInBirth: true, babyCount: 2 },
    ]);
  });
});
