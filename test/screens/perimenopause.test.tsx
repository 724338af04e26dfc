import { screen } from '@testing-library/react-native';

import { buildCycles } from '@test/builders';
import { readRecords } from '@test/committedData';
import { openRoute, renderApp } from '@test/renderApp';
import { chooseMode, pickValue, pressButton, pressControl } from '@test/userActions';

const ADVICE_TITLE = 'See a doctor this week';

/** Today is 12 May 2027. */
function renderPerimenopauseMode(dayLogs = [], menopauseMarkerDate) {
  return renderApp({ data: { profile: { mode: 'perimenopause', menopauseMarkerDate }, dayLogs } });
}

/** Today is day 410. */
function renderConfirmedMarker(laterDayLogs = []) {
  return renderPerimenopauseMode([{ date: '2026-03-28', flow: 'light' }, ...laterDayLogs], '2027-03-28');
}

async function logSpottingToday() {
  await pressButton('Log today');
  await pressControl('radio', 'Spotting');
  await pressButton('Save');
}

describe('the marker', () => {
  test('starts counting from a chosen date', async () => {
    await renderPerimenopauseMode();

    await pickValue('Choose a date', '2026-10-10');

    expect(screen.getByLabelText('214 days since you last bled, 151 days to 12 months')).toBeVisible();
  });

  test('is one day away on day 364', async () => {
    await renderPerimenopauseMode([{ date: '2026-05-13', flow: 'spotting' }]);

    expect(screen.getByLabelText('364 days since you last bled, 1 day to 12 months')).toBeVisible();
  });

  test('is reached after a confirmation on day 365', async () => {
    await renderPerimenopauseMode([{ date: '2026-05-12', flow: 'light' }]);

    await pressButton('There was none');

    expect(screen.getByLabelText('12 months without a period, Reached 12 May 2027')).toBeVisible();
  });

  test('restarts from bleeding that is added instead of a confirmation', async () => {
    await renderPerimenopauseMode([{ date: '2026-05-12', flow: 'light' }]);

    await pickValue('Add bleeding', '2027-02-01');

    expect(screen.getByLabelText(/^100 days since you last bled/)).toBeVisible();
  });

  test('asks again after a mistaken confirmation is removed', async () => {
    await renderConfirmedMarker();

    await pressButton('Confirmed by mistake?');
    await pressButton('Remove');

    expect(screen.getByText('Has it been 12 months?')).toBeVisible();
  });

  test('is suspended on hormonal contraception', async () => {
    await renderApp({ scenario: 'perimenopause-suspended' });

    expect(screen.getByText('The 12-month count is paused')).toBeVisible();
  });

  test('does not imply that contraception can stop', async () => {
    await renderConfirmedMarker();

    expect(
      screen.getByText('Pregnancy may still be possible. Ask a doctor before you stop birth control.'),
    ).toBeVisible();
  });
});

describe('spotting after a confirmed marker', () => {
  test('on day 410 keeps the marker and shows the advice', async () => {
    await renderConfirmedMarker();

    await logSpottingToday();

    expect(screen.getByLabelText('12 months without a period, Reached 28 Mar 2027')).toBeVisible();
    expect(screen.getByText(ADVICE_TITLE)).toBeVisible();
  });

  test('keeps the advice on Home after a switch to cycle mode', async () => {
    await renderConfirmedMarker([{ date: '2027-05-01', flow: 'spotting' }]);

    await chooseMode(/^Track my cycle/);

    expect(screen.getByText(ADVICE_TITLE)).toBeVisible();
  });

  test('shows no ad', async () => {
    await renderConfirmedMarker([{ date: '2027-04-01', flow: 'spotting' }]);

    expect(screen.queryByRole('button', { name: /^Ad,/ })).toBeNull();
  });

  test('shows no advice once a doctor has checked it', async () => {
    await renderConfirmedMarker([{ date: '2027-04-01', flow: 'spotting' }]);

    await pressButton('A doctor has checked it');

    expect(screen.queryByText(ADVICE_TITLE)).toBeNull();
  });

  test('shows the advice again when it recurs after a check', async () => {
    await renderConfirmedMarker([{ date: '2027-04-01', flow: 'spotting' }]);

    await pressButton('A doctor has checked it');
    await logSpottingToday();

    expect(screen.getByText(ADVICE_TITLE)).toBeVisible();
  });
});

describe('hot flashes', () => {
  test('each tap adds one', async () => {
    await renderPerimenopauseMode();

    await pressButton('Log a hot flash');
    await pressButton('Log a hot flash');

    expect(screen.getByText('2 hot flashes today')).toBeVisible();
  });

  test('Undo removes the last one', async () => {
    await renderPerimenopauseMode([{ date: '2027-05-12', hotFlashCount: 1 }]);

    await pressButton('Log a hot flash');
    await pressButton('Undo');

    expect(screen.getByText('1 hot flash today')).toBeVisible();
  });

  test('the count stops at 99', async () => {
    await renderPerimenopauseMode([{ date: '2027-05-12', hotFlashCount: 99 }]);

    await pressButton('Log a hot flash');

    expect(screen.getByText('99 hot flashes today')).toBeVisible();
  });

  test('a day without any is stored as 0', async () => {
    const services = await renderPerimenopauseMode();

    await pressButton('No hot flashes today');

    expect(await readRecords(services, 'dayLogs')).toEqual([{ date: '2027-05-12', hotFlashCount: 0 }]);
  });
});

test('sleep and mood on Home are stored in the day log', async () => {
  const services = await renderPerimenopauseMode();

  await pressControl('radio', 'Poor');
  await pressControl('radio', 'Irritable');

  expect(await readRecords(services, 'dayLogs')).toEqual([{ date: '2027-05-12', sleepQuality: 2, mood: 'irritable' }]);
});

test('the day log of an earlier day takes perimenopause symptoms and hormone therapy', async () => {
  const services = await renderPerimenopauseMode();

  await openRoute('DayLog', { date: '2027-05-03' });
  await pressControl('checkbox', 'Night sweats');
  await pressControl('checkbox', 'Brain fog');
  await pressControl('checkbox', 'Joint pain');
  await pressControl('checkbox', 'Vaginal dryness');
  await pressControl('switch', 'Hormone therapy');
  await pressButton('Save');

  expect(await readRecords(services, 'dayLogs')).toEqual([
    {
      date: '2027-05-03',
      symptoms: ['nightSweats', 'brainFog', 'jointPain', 'vaginalDryness'],
      tookHormoneTherapy: true,
    },
  ]);
});

test('the next period is a range', async () => {
  await renderPerimenopauseMode(buildCycles([28, 28]));

  expect(screen.getByText('21–27 May')).toBeVisible();
});

test('a range that has passed is withdrawn', async () => {
  await renderPerimenopauseMode(buildCycles([28, 28], '2027-03-01'));

  expect(screen.getByText('The expected dates have passed. Long gaps are common in perimenopause.')).toBeVisible();
});

describe('Insights', () => {
  const DAY_LOGS = [
    { date: '2027-01-10', hotFlashCount: 8 },
    { date: '2027-05-10', hotFlashCount: 2 },
    { date: '2027-05-11', hotFlashCount: 3 },
  ];

  test.each([
    ['4 weeks', 'Hot flashes; 10 May: 2 a day; 11 May: 3 a day'],
    ['12 months', 'Hot flashes; January: 8 a day; May: 2.5 a day'],
  ])('charts hot flashes over %s', async (spanName, expectedLabel) => {
    await renderPerimenopauseMode(DAY_LOGS);

    await pressControl('tab', 'Insights');
    await pressControl('radio', spanName);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  test('lists a gap that the forecast leaves out', async () => {
    await renderPerimenopauseMode(buildCycles([28, 28, 200]));

    await pressControl('tab', 'Insights');

    expect(screen.getByLabelText('8 Oct 2026, 200 days')).toBeVisible();
  });
});

test('the calendar counts the days without bleeding', async () => {
  await renderPerimenopauseMode([{ date: '2027-05-02', flow: 'spotting' }]);

  await pressControl('tab', 'Calendar');

  expect(screen.getByText('10 days without bleeding')).toBeVisible();
});
