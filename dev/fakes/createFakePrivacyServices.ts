import type { FakeEnvironment } from './FakeEnvironment';

export type FakePrivacyServices = object;

export function createFakePrivacyServices(_environment: FakeEnvironment): FakePrivacyServices {
  return {};
}
