import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { type CompletedCycle, isInterruptedCycle } from '@/domain/cycle/cyclePredicates';
import { EXCLUSION_MESSAGES } from '@/features/insights/cycleMessages';
import { useSetCycleInclusion } from '@/features/insights/useSetCycleInclusion';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { Notice } from '@/ui/Notice';

/** Whether `cycle` counts toward the forecast. The user can override every reason except an interruption. */
export function CycleInclusion({ cycle }: { cycle: CompletedCycle }): ReactElement {
  const { t, i18n } = useLingui();
  const setInclusion = useSetCycleInclusion(cycle);
  const { exclusionReason } = cycle;
  const explanation = exclusionReason
    ? i18n._(EXCLUSION_MESSAGES[exclusionReason])
    : t`Turn this off for an unusual cycle, such as during an illness.`;
  if (isInterruptedCycle(cycle)) {
    return <Notice tone="neutral" icon={Info} message={explanation} />;
  }
  return (
    <SwitchRow
      title={t`Count in predictions`}
      subtitle={explanation}
      isOn={exclusionReason === null}
      onChange={setInclusion}
    />
  );
}
