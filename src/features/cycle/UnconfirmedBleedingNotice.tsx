import { useLingui } from '@lingui/react/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';

import { listDates } from '@/domain/dates/localDate';
import { markNewPeriod, markNotPeriod } from '@/domain/dayLog/editBleeding';
import { useFormats } from '@/i18n/LocaleProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useUpdateDayLogs } from '@/storage/useUpdateDayLogs';
import { Button, ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Asks whether bleeding after a pregnancy was the first period. */
export function UnconfirmedBleedingNotice(): ReactElement | null {
  const { t } = useLingui();
  const { formatDateRange } = useFormats();
  const updateDayLogs = useUpdateDayLogs();
  const range = useCycleAnalysis().unconfirmedBleeding;
  if (!range) {
    return null;
  }
  const dates = formatDateRange(range);
  return (
    <Notice
      tone="period"
      icon={Droplet}
      title={t`Was this your period?`}
      message={t`You logged bleeding (${dates}). Predictions start again once you confirm a period.`}
    >
      <ButtonRow>
        <Button
          label={t`Yes, my period`}
          tone="period"
          size="small"
          onPress={() => updateDayLogs([range.startDate], markNewPeriod, { undoMessage: t`Period logged` })}
        />
        <Button
          label={t`Not a period`}
          variant="outline"
          size="small"
          onPress={() => updateDayLogs(listDates(range), markNotPeriod, { undoMessage: t`Marked as not a period` })}
        />
      </ButtonRow>
    </Notice>
  );
}
