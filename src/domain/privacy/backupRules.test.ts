import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';

import { getBackupFileName, isBackupSuggested, isPassphraseLongEnough } from './backupRules';

const SUGGESTION_DELAY_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

test.each([
  ['1234567', false],
  ['12345678', true],
  ['        ', false],
  ['🌙🌙🌙🌙', false],
])('"%s" is long enough: %p', (passphrase, expected) => {
  expect(isPassphraseLongEnough(passphrase)).toBe(expected);
});

test.each([
  ['no change since an old backup', false, { lastBackupAt: 0 }, 10 * SUGGESTION_DELAY_MILLISECONDS],
  ['a change just under 30 days old', false, { firstChangeAt: 1 }, SUGGESTION_DELAY_MILLISECONDS],
  ['a change 30 days old', true, { firstChangeAt: 0 }, SUGGESTION_DELAY_MILLISECONDS],
  [
    'a dismissal just under 30 days old',
    false,
    { firstChangeAt: 0, suggestionDismissedAt: 1 },
    SUGGESTION_DELAY_MILLISECONDS,
  ],
  [
    'a dismissal 30 days old',
    true,
    { firstChangeAt: 0, suggestionDismissedAt: SUGGESTION_DELAY_MILLISECONDS },
    2 * SUGGESTION_DELAY_MILLISECONDS,
  ],
])('with %s, a backup is suggested: %p', (_description, expected, backupStatus, now) => {
  expect(isBackupSuggested(backupStatus, now)).toBe(expected);
});

test.each([
  [true, 'notes-2027-05-12.backup'],
  [false, 'almanac-2027-05-12.backup'],
])('when isDiscreet is %p, the file is named %s', (isDiscreet, expectedName) => {
  expect(getBackupFileName('2027-05-12', isDiscreet)).toBe(expectedName);
});
