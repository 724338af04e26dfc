import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import { describeDay } from '@/domain/cycle/describeDay';
import { PHASE_LABELS } from '@/i18n/cycleLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { PageTitle } from '@/ui/screen/PageTitle';

export function CycleTitle({ accessory }: { accessory: ReactNode }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDateTitle } = useFormats();
  const today = useToday();
  const analysis = useCycleAnalysis();
  const { phase } = describeDay(analysis, useCycleHistory(), today);
  const generalTitle = analysis.status === 'empty' ? t`Welcome` : t`Today`;
  return (
    <PageTitle
      overline={formatDateTitle(today, 'longWithWeekday')}
      title={phase ? i18n._(PHASE_LABELS[phase]) : generalTitle}
      accessory={accessory}
    />
  );
}
