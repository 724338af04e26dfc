import { toDialString } from './toDialString';

test.each([
  ['020 7946 0123', '02079460123'],
  ['+44 (0)20 7946 0123', '+442079460123'],
  ['(202) 555-0123', '2025550123'],
  ['\u202A+1\u00A0202\u2011555\u20110123\u202C', '+12025550123'],
  ['01.99.00.12.34', '0199001234'],
])('%s is dialed as %s', (text, expected) => {
  expect(toDialString(text)).toBe(expected);
});

test.each(['', 'Midwife', '020 7946 0123 ext 4', '020 7946 0123 / 020 7946 0124'])('"%s" is refused', (text) => {
  expect(toDialString(text)).toBeNull();
});
