import { calendarLinkSchema } from '@/domain/calendarSync/calendarLink';
import { createI18n } from '@/i18n/createI18n';
import { FakeDeviceCalendar } from '@dev/fakes/FakeDeviceCalendar';
import { FakeDisk } from '@dev/fakes/FakeDisk';
import { ENABLED_CALENDAR_LINK } from '@test/reminderBuilders';

import { synchronizeCalendar } from './synchronizeCalendar';

function buildInput(linkFields) {
  const link = calendarLinkSchema.parse(linkFields);
  return {
    deviceCalendar: new FakeDeviceCalendar(new FakeDisk()),
    link,
    plannedEvents: [{ type: 'period', startDate: '2027-05-24', endDate: '2027-05-28', marginDays: 2 }],
    textOptions: { i18n: createI18n('en'), isDiscreet: true },
    today: '2027-05-12',
    patchLink: jest.fn(),
  };
}

test.each(['getPermission', 'createCalendar', 'getCalendarStatus', 'listEvents', 'createEvent'])(
  'a rejection of %s gives writeFailed with its cause',
  async (methodName) => {
    const input = buildInput(ENABLED_CALENDAR_LINK);
    const cause = new Error('injected failure');
    jest.spyOn(input.deviceCalendar, methodName).mockRejectedValue(cause);
    expect(await synchronizeCalendar(input)).toEqual({ status: 'writeFailed', cause });
  },
);

test('a programming error reaches the caller', async () => {
  await expect(synchronizeCalendar(buildInput({ isEnabled: true }))).rejects.toThrow('link.account must be set');
});

test.each(['writeFailed', 'permissionRevoked'])(
  'the problem %s is cleared when sync is turned off before its calendar exists',
  async (problem) => {
    const input = buildInput({ isEnabled: false, problem });
    await synchronizeCalendar(input);
    expect(input.patchLink.mock.calls).toStrictEqual([[{ problem: undefined }]]);
  },
);
