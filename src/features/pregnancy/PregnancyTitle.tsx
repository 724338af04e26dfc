import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import { getGestationalAge, getTrimester } from '@/domain/pregnancy/gestation';
import { useFormats } from '@/i18n/LocaleProvider';
import { formatWeekNumber, TRIMESTER_LABELS } from '@/i18n/pregnancyLabels';
import { useToday } from '@/services/TodayProvider';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { PageTitle } from '@/ui/screen/PageTitle';

export function PregnancyTitle({ accessory }: { accessory: ReactNode }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDateTitle } = useFormats();
  const today = useToday();
  const pregnancy = useOngoingPregnancy();
  if (!pregnancy) {
    return <PageTitle overline={formatDateTitle(today, 'longWithWeekday')} title={t`Welcome`} accessory={accessory} />;
  }
  const age = getGestationalAge(pregnancy, today);
  return (
    <PageTitle
      overline={i18n._(TRIMESTER_LABELS[getTrimester(age)])}
      title={formatWeekNumber(i18n, age.weekNumber)}
      accessory={accessory}
    />
  );
}
