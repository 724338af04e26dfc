import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { AxisLabels } from '@/ui/charts/AxisLabels';

import { getCycleDayMessage } from './cycleMessages';

export function CycleDayAxis({ dayCount }: { dayCount: number }): ReactElement {
  const { i18n } = useLingui();
  return (
    <AxisLabels
      labels={[
        i18n._(getCycleDayMessage(1)),
        i18n._(getCycleDayMessage(Math.ceil(dayCount / 2))),
        i18n._(getCycleDayMessage(dayCount)),
      ]}
    />
  );
}
