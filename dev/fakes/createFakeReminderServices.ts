import type { FakeEnvironment } from './FakeEnvironment';

export type FakeReminderServices = object;

export function createFakeReminderServices(_environment: FakeEnvironment): FakeReminderServices {
  return {};
}
