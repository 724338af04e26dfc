import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { hasScheduledBreak } from '@/domain/contraception/packSchedule';
import { FERTILE_WINDOW_CAVEAT, FERTILE_WINDOW_HIDDEN_MESSAGES, OVULATION_EVIDENCE_MESSAGES } from '@/i18n/cycleLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { ListRow } from '@/ui/ListRow';

/** This cycle's fertile days with their evidence, or the reason why there are none. */
export function FertileWindowRow(): ReactElement | null {
  const { t, i18n } = useLingui();
  const { formatDateRange } = useFormats();
  const { status, pauseReason, cycles, hormonalCourse, fertileWindowHiddenReason } = useCycleAnalysis();
  const cycle = cycles.at(-1);
  const caveat = i18n._(FERTILE_WINDOW_CAVEAT);
  if (hormonalCourse && (pauseReason === null || pauseReason === 'afterPregnancy')) {
    const title = hasScheduledBreak(hormonalCourse)
      ? t`Fertile days aren’t shown`
      : t`Bleeding may be irregular or absent`;
    return (
      <ListRow icon={Info} tone="neutral" title={title} subtitle={i18n._(FERTILE_WINDOW_HIDDEN_MESSAGES.hormones)} />
    );
  }
  if (status === 'empty' || status === 'paused') {
    return null;
  }
  if (cycle?.fertileWindow && cycle.ovulation) {
    const dates = formatDateRange(cycle.fertileWindow);
    const evidence = i18n._(OVULATION_EVIDENCE_MESSAGES[cycle.ovulation.evidence]);
    return (
      <ListRow icon={Sprout} tone="fertile" title={t`Fertile days: ${dates}`} subtitle={`${evidence} ${caveat}`} />
    );
  }
  return (
    fertileWindowHiddenReason && (
      <ListRow
        icon={Info}
        tone="neutral"
        title={t`Fertile days aren’t shown`}
        subtitle={`${i18n._(FERTILE_WINDOW_HIDDEN_MESSAGES[fertileWindowHiddenReason])} ${caveat}`}
      />
    )
  );
}
