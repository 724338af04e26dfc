import type { FakeEnvironment } from './FakeEnvironment';

export type FakePremiumServices = object;

export function createFakePremiumServices(_environment: FakeEnvironment): FakePremiumServices {
  return {};
}
