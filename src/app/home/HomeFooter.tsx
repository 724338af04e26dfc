import type { ReactElement } from 'react';

import { AdBanner } from '@/features/ads/AdBanner';
import { BackupSuggestion } from '@/features/backup/BackupSuggestion';
import { WarningSignsRow } from '@/features/pregnancy/WarningSignsRow';

/** The last rows of Home. Each decides for itself whether it applies. */
export function HomeFooter(): ReactElement {
  return (
    <>
      <WarningSignsRow />
      <BackupSuggestion />
      <AdBanner />
    </>
  );
}
