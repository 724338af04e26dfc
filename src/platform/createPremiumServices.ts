import type { PremiumServices } from '@/services/PremiumServices';

export function createPremiumServices(): PremiumServices {
  return {};
}
