import { screen } from '@testing-library/react-native';

import { buildPeriod } from '@test/builders';
import { readCommittedStore, readRecords } from '@test/committedData';
import { flushPendingWork, openRoute, renderApp } from '@test/renderApp';
import { enterText, pickValue, pressButton, pressControl } from '@test/userActions';

import { BABY, BOTTLE, renderPostpartum, renderRoute, TWIN } from './babyFixtures';

describe('profiles', () => {
  test('set-up numbers unnamed twins and opens their Home', async () => {
    await renderApp({ scenario: 'empty' });
    await openRoute('BabySetup', { birthDate: '2027-05-10', babyCount: 2 });
    await pressButton('Continue');
    expect(screen.getByRole('radio', { name: /^Baby 1/, checked: true })).toBeVisible();
    expect(screen.getByRole('radio', { name: /^Baby 2/, checked: false })).toBeVisible();
  });

  test('set-up saves a typed name without asking to discard it', async () => {
    await renderApp({ scenario: 'empty' });
    await openRoute('BabySetup', { birthDate: '2027-05-10' });
    await enterText('Name (optional)', ' Baby A ');
    await pressButton('Continue');
    expect(screen.getByRole('heading', { name: 'Baby A' })).toBeVisible();
  });

  test('set-up requires a date for a profile', async () => {
    await renderApp({ scenario: 'empty' });
    await openRoute('BabySetup');
    await pressButton('Continue');
    expect(screen.getByText('Choose the date of birth.')).toBeVisible();
  });

  test('set-up asks before discarding a chosen date', async () => {
    await renderApp({ scenario: 'empty' });
    await openRoute('BabySetup');
    await pickValue(/^Date of birth/, '2027-05-10');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('answering the onboarding step again replaces the earlier answer', async () => {
    const services = await renderPostpartum({ profile: { isOnboarded: false }, babies: [BABY, TWIN] });
    await openRoute('Onboarding', { stepIndex: 2 });
    await pressControl('radio', '1');
    await pressButton('Continue');
    expect(await readRecords(services, 'babies')).toEqual([BABY]);
  });

  test('a profile that is added later replaces the reported birth date', async () => {
    const services = await renderPostpartum({ babies: [], profile: { reportedBirthDate: '2027-05-03' } });
    await openRoute('BabyProfile');
    await pressButton('Save');
    const store = await readCommittedStore(services);
    expect(store.getRecords('babies')).toMatchObject([{ birthDate: '2027-05-03' }]);
    expect(store.getSettings('profile').reportedBirthDate).toBeUndefined();
  });

  test('the breastfeeding timer can be hidden', async () => {
    await renderRoute('BabyProfile');
    await pressControl('switch', 'Show the breastfeeding timer');
    await pressButton('Save');
    await screen.findByText('Today so far');
    expect(screen.queryByText('Breastfeeding')).toBeNull();
  });

  test('deleting a twin deletes only the entries of that twin', async () => {
    const twinBottle = { ...BOTTLE, id: 'twin-bottle', babyId: 'baby-b' };
    const services = await renderRoute('BabyProfile', {}, { babies: [BABY, TWIN], feeds: [BOTTLE, twinBottle] });
    await pressButton('Delete this profile');
    await pressButton('Delete');
    await flushPendingWork();
    expect(await readRecords(services, 'feeds')).toEqual([twinBottle]);
  });

  test('deleting the only profile keeps the postpartum pause', async () => {
    await renderRoute('BabyProfile');
    await pressButton('Delete this profile');
    await pressButton('Delete');
    expect(await screen.findByText(/^Bleeding in the six weeks after birth isn’t a period/)).toBeVisible();
  });
});

describe('recovery', () => {
  test('Home mentions no baby after continuing without a profile', async () => {
    await renderApp({ scenario: 'empty' });
    await openRoute('BabySetup', { birthDate: '2027-05-10' });
    await pressButton('Continue without a baby profile');
    await screen.findByRole('heading', { name: 'Your recovery' });
    expect(screen.queryByText(/baby/i)).toBeNull();
  });

  test('logging bleeding shows when to call for help', async () => {
    await renderPostpartum({ babies: [], profile: { reportedBirthDate: '2027-05-01' } });
    await pressControl('radio', 'Heavy');
    expect(screen.getByText(/^If you soak a pad within an hour/)).toBeVisible();
  });

  test('logging bleeding from the baby Home shows when to call for help', async () => {
    await renderPostpartum();
    await pressButton(/^How is today/);
    await pressControl('radio', /^Heavy/);
    expect(screen.getByText(/^If you soak a pad within an hour/)).toBeVisible();
  });

  test.each([
    ['with', { babies: [{ ...BABY, birthDate: '2027-03-01' }] }],
    ['without', { babies: [], profile: { reportedBirthDate: '2027-03-01' } }],
  ])('bleeding after birth starts no cycle %s a baby profile', async (_description, data) => {
    await renderPostpartum({ ...data, dayLogs: buildPeriod('2027-03-01', 43) });
    expect(screen.getByText(/^Predictions start again with your next period/)).toBeVisible();
  });

  test('confirming the first period shows the next one', async () => {
    await renderApp({ scenario: 'postpartum-bleeding' });
    await pressButton('Yes, my period');
    expect(screen.getByText('23 days')).toBeVisible();
  });

  test('several days of low mood suggest support', async () => {
    await renderApp({ scenario: 'postpartum-recovery' });
    expect(screen.getByText(/Talk to your doctor or midwife this week/)).toBeVisible();
  });
});
