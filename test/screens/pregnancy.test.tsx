import { screen } from '@testing-library/react-native';

import { buildPeriod } from '@test/builders';
import { readRecords } from '@test/committedData';
import { openRoute, renderApp } from '@test/renderApp';
import { enterText, pickValue, pressButton, pressControl } from '@test/userActions';

describe('setup', () => {
  test('a day-5 transfer on 20 March 2027 is due on 6 December', async () => {
    await renderApp({ scenario: 'pregnancy-no-dates' });

    await pressButton('Add your dates');
    await pressControl('radio', 'Embryo transfer');
    await pickValue(/^Day of the transfer/, '2027-03-20');
    await pressButton('Save');

    expect(await screen.findByText('Due 6 December')).toBeVisible();
  });

  test('saving the prefilled last period opens the pregnancy Home', async () => {
    await renderApp({ data: { dayLogs: buildPeriod('2027-03-01') } });

    await openRoute('PregnancySetup');
    await pressButton('Save');

    expect(await screen.findByText('10 weeks, 2 days')).toBeVisible();
  });

  test('a scan at 12+1 on 25 May is due on 6 December', async () => {
    await renderApp({ scenario: 'pregnancy-no-dates', today: '2027-06-01' });

    await pressButton('Add your dates');
    await pressControl('radio', 'Ultrasound');
    await pickValue(/^Day of the scan/, '2027-05-25');
    await pressButton('Increase: Plus days');

    expect(screen.getByText('6 December 2027')).toBeVisible();
  });

  test('saving without a date shows an error', async () => {
    await renderApp({ scenario: 'pregnancy-no-dates' });

    await pressButton('Add your dates');
    await pressButton('Save');

    expect(screen.getByText('Choose a date first.')).toBeVisible();
  });

  test('in French the due date can be set at 41 weeks', async () => {
    await renderApp({ data: { dayLogs: buildPeriod('2027-03-01'), profile: { language: 'fr' } } });

    await openRoute('PregnancySetup');
    await pressControl('radio', /, 41$/);

    expect(screen.getByText('13 décembre 2027')).toBeVisible();
  });

  test('correcting the due date changes the existing pregnancy', async () => {
    const services = await renderApp({ scenario: 'pregnancy-early' });

    await pressButton(/^Correct the dates/);
    await pickValue(/^The due date you were given/, '2027-12-06');
    await pressButton('Save');

    expect(await readRecords(services, 'pregnancies')).toMatchObject([
      { id: 'pregnancy', gestationalStartDate: '2027-03-01' },
    ]);
  });
});

describe('Home and the tabs', () => {
  test.each([
    ['pregnancy', 'About as heavy as a large mango'],
    ['pregnancy-labor', '4 days past'],
    ['pregnancy-post-term', 'Past 42 weeks'],
    ['pregnancy-bleeding', 'Call your midwife or maternity unit now'],
  ])('Home in the scenario %s shows "%s"', async (scenario, expected) => {
    await renderApp({ scenario });

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('another week can be read', async () => {
    await renderApp({ scenario: 'pregnancy' });

    await pressButton('23 weeks, 4 days, Due 4 September, 115 days to go');
    await pressControl('radio', 'Week 30');

    expect(screen.getByText(/^If you wake up on your back/)).toBeVisible();
  });

  test('the calendar shows the gestational age of the selected day', async () => {
    await renderApp({ scenario: 'pregnancy' });

    await pressControl('tab', 'Calendar');

    expect(screen.getByRole('button', { name: 'Week 24, 23 weeks, 4 days' })).toBeVisible();
  });

  test('Insights shows the weeks in which a symptom was logged', async () => {
    const dayLogs = ['2027-01-01', '2027-04-28', '2027-04-29', '2027-05-12'].map((date) => ({
      date,
      symptoms: ['nausea'],
    }));
    await renderApp({ scenario: 'pregnancy-early', data: { dayLogs } });

    await pressControl('tab', 'Insights');

    expect(screen.getByLabelText('Week 7, Week 9')).toBeVisible();
  });
});

describe('warning signs', () => {
  test('after a loss the warning signs mention no baby', async () => {
    await renderApp({ scenario: 'pregnancy-loss' });

    await pressButton(/^When to call right away/);

    expect(screen.getByText('Call emergency services')).toBeVisible();
    expect(screen.queryByText(/baby|birth/i)).toBeNull();
  });

  test('a baby profile adds the signs for a baby', async () => {
    await renderApp({ data: { babies: [{ id: 'baby', name: 'Baby A', birthDate: '2027-04-20' }] } });

    await pressButton(/^When to call right away/);

    expect(screen.getByText('No wet diaper for 8 hours')).toBeVisible();
  });

  test('the temperature limits for a baby follow the chosen unit', async () => {
    const babies = [{ id: 'baby', name: 'Baby A', birthDate: '2027-04-20' }];
    await renderApp({ data: { babies, profile: { temperatureUnit: 'fahrenheit' } } });

    await pressButton(/^When to call right away/);

    expect(screen.getByText(/fever of 100\.4\s°F or more, or a temperature below 96\.8\s°F$/)).toBeVisible();
  });

  test('a saved number is dialed', async () => {
    const { phoneDialer } = await renderApp({ scenario: 'pregnancy-early' });

    await openRoute('WarningSigns');
    await pressButton('Add your maternity unit’s number');
    await enterText('Phone number', ' 020 7946 0999 ');
    await pressButton('Save');
    await pressButton('Call 020 7946 0999');

    expect(phoneDialer.dialStrings).toEqual(['02079460999']);
  });

  test('a device that cannot call shows the number', async () => {
    const { phoneDialer } = await renderApp({ scenario: 'pregnancy' });
    phoneDialer.outcome = 'unavailable';

    await openRoute('WarningSigns');
    await pressButton('Call 020 7946 0123');

    expect(screen.getByText('The call didn’t start. Dial 020 7946 0123 on a phone.')).toBeVisible();
  });
});
