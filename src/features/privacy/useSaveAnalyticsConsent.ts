import { useServices } from '@/services/ServicesContext';
import { usePatchSettings } from '@/storage/usePatchSettings';

/** Each change of consent replaces the install id, so later events cannot be linked to earlier ones by it. */
export function useSaveAnalyticsConsent(): (isEnabled: boolean) => Promise<boolean> {
  const { randomSource } = useServices();
  const patchAnalyticsSettings = usePatchSettings('analyticsSettings');
  return (isEnabled) => patchAnalyticsSettings({ isEnabled, installId: randomSource.createId() });
}
