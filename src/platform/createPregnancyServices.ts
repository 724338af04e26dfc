import type { PregnancyServices } from '@/services/PregnancyServices';

export function createPregnancyServices(): PregnancyServices {
  return {};
}
