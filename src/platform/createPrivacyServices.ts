import type { PrivacyServices } from '@/services/PrivacyServices';

export function createPrivacyServices(): PrivacyServices {
  return {};
}
