import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { findBleedingAfterMarker } from '@/domain/perimenopause/findBleedingAfterMarker';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleHistory } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { useDismissNotice } from '@/storage/useDismissNotice';
import { Button } from '@/ui/Button';
import { BleedingAdvice } from '@/ui/dayLog/BleedingAdvice';
import { Text } from '@/ui/Text';

export function BleedingAfterMarkerNotice(): ReactElement | null {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  const history = useCycleHistory();
  const bleeding = findBleedingAfterMarker(history, useToday());
  const dismissals = useRecords('noticeDismissals');
  const dismissNotice = useDismissNotice();
  // In other modes, a year without entries is more likely a gap in the log.
  if (!bleeding || (!bleeding.isMarkerConfirmed && history.profile.mode !== 'perimenopause')) {
    return null;
  }
  const noticeId = `bleedingAfterMarker:${bleeding.date}`;
  if (dismissals.some(({ id }) => id === noticeId)) {
    return null;
  }
  const date = formatDate(bleeding.date, 'longWithYear');
  return (
    <BleedingAdvice context="afterMenopause">
      <Text variant="caption">
        {bleeding.isMarkerConfirmed
          ? t`You logged bleeding on ${date}.`
          : t`You logged bleeding on ${date}, and none in the 12 months before.`}
      </Text>
      <Button
        label={bleeding.isMarkerConfirmed ? t`A doctor has checked it` : t`Dismiss`}
        variant="outline"
        size="small"
        onPress={() => dismissNotice(noticeId, { undoMessage: t`Notice hidden` })}
      />
    </BleedingAdvice>
  );
}
