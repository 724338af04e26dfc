import { hasPersistentLowMood } from './hasPersistentLowMood';

const LOW_MOOD_LOGS = ['2027-05-01', '2027-05-03', '2027-05-06', '2027-05-09', '2027-05-12'].map((date) => ({
  date,
  mood: 'sad',
}));

test('5 days of low mood within 14 days are persistent', () => {
  expect(hasPersistentLowMood(LOW_MOOD_LOGS, '2027-05-14')).toBe(true);
});

test('4 days of low mood within 14 days are not persistent', () => {
  expect(hasPersistentLowMood(LOW_MOOD_LOGS, '2027-05-15')).toBe(false);
});
