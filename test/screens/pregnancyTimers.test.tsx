import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { readRecords } from '@test/committedData';
import { advanceTime, openRoute, renderApp, restartApp, resumeAfterBackground } from '@test/renderApp';
import { pickValue, pressButton } from '@test/userActions';

import { openTool } from './openTool';

const KICK_ADVICE = 'Call your maternity unit now. Don’t wait until tomorrow.';

describe('kick counter', () => {
  async function logKicks(services, kickCount) {
    for (let index = 0; index < kickCount; index += 1) {
      await advanceTime(services, 2 * MILLISECONDS_PER_MINUTE);
      await pressButton('I felt a kick');
    }
  }

  test('a count ends at 10 kicks', async () => {
    await logKicks(await openTool('KickCounter'), 10);

    expect(screen.getByText('10 kicks in 18 min')).toBeVisible();
    expect(screen.getByRole('button', { name: 'I felt a kick' })).toBeDisabled();
  });

  test('the kick button speaks the count', async () => {
    await logKicks(await openTool('KickCounter'), 2);

    expect(screen.getByRole('button', { name: 'I felt a kick' })).toHaveAccessibilityValue({ text: '2 of 10 kicks' });
  });

  test('a count ends at 120 minutes with the advice', async () => {
    const services = await openTool('KickCounter');

    await pressButton('No kick yet? Start the timer');
    await advanceTime(services, 120 * MILLISECONDS_PER_MINUTE);

    expect(screen.getByText(KICK_ADVICE)).toBeVisible();
  });

  test('the advice stays on Home until it is acknowledged', async () => {
    await renderApp({ scenario: 'pregnancy-few-kicks' });
    expect(screen.getByText(KICK_ADVICE)).toBeVisible();

    await pressButton('I understand');

    expect(screen.queryByText(KICK_ADVICE)).toBeNull();
  });

  test('the first count can get its safety notification without leaving the counter', async () => {
    const { reminderScheduler, clock } = await openTool('KickCounter');
    reminderScheduler.permission = 'undetermined';

    await pressButton('I felt a kick');
    await pressButton(/^Allow notifications, Get an alert/);

    expect(reminderScheduler.pendingReminders).toMatchObject([{ firesAt: clock.now + 120 * MILLISECONDS_PER_MINUTE }]);
    expect(screen.getByRole('button', { name: 'I felt a kick' })).toBeVisible();
  });

  test('a count offers no permission that is already granted', async () => {
    await openTool('KickCounter');

    await pressButton('I felt a kick');

    expect(screen.queryByText('Allow notifications')).toBeNull();
  });

  test('undo removes the last kick', async () => {
    await logKicks(await openTool('KickCounter'), 3);

    await pressButton('Undo the last kick');

    expect(screen.getByLabelText('2 of 10 kicks')).toBeVisible();
  });

  test('undoing the kick that started a count removes the count', async () => {
    const services = await openTool('KickCounter');

    await pressButton('I felt a kick');
    await pressButton('Undo the last kick');

    expect(await readRecords(services, 'kickSessions')).toEqual([]);
  });

  test('a count survives midnight and a restart', async () => {
    const services = await openTool('KickCounter', { time: '23:50' });
    await pressButton('I felt a kick');

    await advanceTime(services, 25 * MILLISECONDS_PER_MINUTE);
    await restartApp(services);
    await pressButton('Kicks, Counting now');

    expect(screen.getByRole('timer', { name: '25:00' })).toBeVisible();
  });

  test('a count measures elapsed time across the end of summer time', async () => {
    const services = await openTool('KickCounter', { today: '2027-10-31', time: '02:50' });
    await pressButton('I felt a kick');

    await resumeAfterBackground(services, 20 * MILLISECONDS_PER_MINUTE);

    expect(screen.getByRole('timer', { name: '20:00' })).toBeVisible();
  });

  test('the wake lock is held only while a count is running', async () => {
    const { wakeLock } = await openTool('KickCounter');

    await pressButton('I felt a kick');
    expect(wakeLock.lockCount).toBe(1);
    await pressButton('Stop counting');

    expect(wakeLock.lockCount).toBe(0);
  });

  test('the history of a past pregnancy gives no advice about movement', async () => {
    await openTool('KickHistory', { scenario: 'pregnancy-past' });

    expect(screen.getByText('Usually 20 min')).toBeVisible();
    expect(screen.queryByText(/^Less movement than usual/)).toBeNull();
  });

  test('a kick can be removed from an earlier count', async () => {
    await openTool('KickHistory', { scenario: 'pregnancy-term' });

    await pressButton(/^10 kicks in 18 min/);
    await pressButton('Remove kick 3');

    expect(screen.getByText('9 kicks in 18 min')).toBeVisible();
  });
});

describe('contraction timer', () => {
  test('Start and Stop record the duration', async () => {
    const services = await openTool('ContractionTimer');

    await pressButton('Start');
    await advanceTime(services, 55_000);
    await pressButton('Stop');

    expect(screen.getByRole('button', { name: '09:41, Length, 0:55' })).toBeVisible();
  });

  test('a double tap on Stop starts no second contraction', async () => {
    const services = await openTool('ContractionTimer');
    await pressButton('Start');
    await advanceTime(services, 55_000);

    await pressButton('Stop');
    await advanceTime(services, 200);
    await pressButton('Start');

    expect(await readRecords(services, 'contractions')).toHaveLength(1);
  });

  test('a running contraction survives a restart in another time zone', async () => {
    const services = await openTool('ContractionTimer');
    await pressButton('Start');

    await advanceTime(services, 42_000);
    services.clock.timeZone = 'America/New_York';
    await restartApp(services);
    await pressButton('Contractions, Timing now');

    expect(screen.getByRole('timer', { name: '0:42' })).toBeVisible();
  });

  test('a running contraction survives the lock', async () => {
    const services = await openTool('ContractionTimer', { data: { lockSettings: { isEnabled: true } } });
    await pressButton('Start');

    await resumeAfterBackground(services, 90_000);

    expect(await screen.findByRole('timer', { name: '1:30' })).toBeVisible();
  });

  test('undo removes a contraction that was started by mistake', async () => {
    const services = await openTool('ContractionTimer');

    await pressButton('Start');
    await pressButton('Undo');

    expect(await readRecords(services, 'contractions')).toEqual([]);
  });

  test.each([
    ['pregnancy', /^Contractions before 37 weeks/],
    ['pregnancy-preterm', /^You’ve had 4 or more contractions within an hour/],
    ['pregnancy-labor', /^For an hour, your contractions have come every 5 minutes/],
  ])('the timer in the scenario %s shows %s', async (scenario, expected) => {
    await openTool('ContractionTimer', { scenario });

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('an alert also shows on Home', async () => {
    await renderApp({ scenario: 'pregnancy-labor' });

    expect(screen.getByText('Call your maternity unit now')).toBeVisible();
  });

  test('the alert leaves Home when the run ends', async () => {
    const services = await renderApp({ scenario: 'pregnancy-labor' });

    await advanceTime(services, 21 * MILLISECONDS_PER_MINUTE);

    expect(screen.queryByText('Call your maternity unit now')).toBeNull();
  });

  test('an alert on the timer plays one haptic warning', async () => {
    const services = await openTool('ContractionTimer');

    await pressButton('Start');
    await advanceTime(services, 3 * MILLISECONDS_PER_MINUTE);

    expect(services.hapticEffects.filter((effect) => effect === 'warning')).toHaveLength(1);
  });

  test('"I forgot to stop" keeps the start without a duration', async () => {
    const services = await openTool('ContractionTimer');

    await pressButton('Start');
    await advanceTime(services, 3 * MILLISECONDS_PER_MINUTE);
    await pressButton('I forgot to stop');

    expect(screen.getByRole('button', { name: '09:41, Not timed' })).toBeVisible();
  });

  test('an edit changes the start of a contraction', async () => {
    await openTool('ContractionHistory', { scenario: 'pregnancy-term' });

    await openRoute('Contraction', { contractionId: 'contraction-7' });
    await pickValue(/^Time, Began/, '09:37');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^09:37/ })).toBeVisible();
  });

  test('an edit that ends in the future is refused', async () => {
    await renderApp({ scenario: 'pregnancy-term' });

    await openRoute('Contraction', { contractionId: 'contraction-7' });
    await pickValue(/^Time, Began/, '11:00');
    await pressButton('Save');

    expect(screen.getByText('This would end in the future. Choose an earlier time.')).toBeVisible();
  });

  test('the timer is unavailable after the pregnancy has ended', async () => {
    await openTool('ContractionTimer', { scenario: 'pregnancy-loss' });

    expect(screen.getByText('This page is no longer in use.')).toBeVisible();
  });
});
