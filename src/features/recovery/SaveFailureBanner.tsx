import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useShowToast } from '@/services/ToastProvider';
import { useHasSaveFailed } from '@/storage/readHooks';
import { useStore } from '@/storage/StoreProvider';
import { Button } from '@/ui/Button';
import { FontScaleLimitContext } from '@/ui/FontScaleLimitContext';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { COMPACT_FONT_SCALE, SCREEN_GUTTER } from '@/ui/theme/metrics';
import { useAnnouncement } from '@/ui/useAnnouncement';

function SaveFailureNotice(): ReactElement {
  const { t } = useLingui();
  const store = useStore();
  const showToast = useShowToast();
  useAnnouncement(t`Not saved yet`);

  async function retrySave(): Promise<void> {
    const { status } = await store.retrySave();
    showToast({ message: status === 'saved' ? t`Everything is saved` : t`Still couldn’t save` });
  }

  return (
    <Column style={{ paddingHorizontal: SCREEN_GUTTER, paddingVertical: 8 }}>
      <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
        <Notice
          tone="period"
          icon={TriangleAlert}
          title={t`Not saved yet`}
          message={t`Your phone’s storage may be full. What you entered is kept while the app stays open.`}
        >
          <Button label={t`Try again`} tone="period" size="small" onPress={retrySave} />
        </Notice>
      </FontScaleLimitContext>
    </Column>
  );
}

/** Shown at the top of every screen until the unsaved changes are written. */
export function SaveFailureBanner(): ReactElement | null {
  return useHasSaveFailed() ? <SaveFailureNotice /> : null;
}
