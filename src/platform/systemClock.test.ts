import { systemClock } from './systemClock';

test('getTimeZone follows a change of the default zone of Intl', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ timeZone: 'Asia/Kolkata' })
    .mockReturnValueOnce({ timeZone: 'US/Pacific' });

  expect([systemClock.getTimeZone(), systemClock.getTimeZone()]).toEqual(['Asia/Kolkata', 'US/Pacific']);
});
