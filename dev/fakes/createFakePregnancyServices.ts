import type { FakeEnvironment } from './FakeEnvironment';

export type FakePregnancyServices = object;

export function createFakePregnancyServices(_environment: FakeEnvironment): FakePregnancyServices {
  return {};
}
