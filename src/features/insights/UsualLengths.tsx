import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import type { CycleAnalysis } from '@/domain/cycle/cycleAnalysis';
import { MINIMUM_CYCLE_COUNT_FOR_MEDIAN } from '@/domain/cycle/lengthStatistics';
import { MINIMUM_RECORDED_PERIOD_COUNT } from '@/domain/cycle/periodLength';
import {
  getRangePosition,
  type RangePosition,
  TYPICAL_CYCLE_LENGTH,
  TYPICAL_PERIOD_LENGTH,
} from '@/domain/insights/typicalRanges';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Grid } from '@/ui/layout';
import { StatTile } from '@/ui/StatTile';

const UNMEASURED_MESSAGE = msg`From your settings, for now`;

const CYCLE_RANGE_MESSAGES: Record<RangePosition, MessageDescriptor> = {
  below: msg`Shorter than the typical 24 to 38 days`,
  within: msg`In the typical range of 24 to 38 days`,
  above: msg`Longer than the typical 24 to 38 days`,
};

function getCycleCaption({ eligibleCycleCount, usualLengthDays }: CycleAnalysis): MessageDescriptor {
  return eligibleCycleCount < MINIMUM_CYCLE_COUNT_FOR_MEDIAN
    ? UNMEASURED_MESSAGE
    : CYCLE_RANGE_MESSAGES[getRangePosition(Math.round(usualLengthDays), TYPICAL_CYCLE_LENGTH)];
}

function getPeriodCaption({ cycles, usualPeriodLengthDays }: CycleAnalysis): MessageDescriptor {
  const recordedCount = cycles.filter(({ period }) => period.hasEnded && period.lengthDays !== null).length;
  if (recordedCount < MINIMUM_RECORDED_PERIOD_COUNT) return UNMEASURED_MESSAGE;
  return usualPeriodLengthDays > TYPICAL_PERIOD_LENGTH.maximum
    ? msg`Most periods last 8 days or fewer`
    : msg`In the typical range of up to 8 days`;
}

export function UsualLengths(): ReactElement {
  const { t, i18n } = useLingui();
  const analysis = useCycleAnalysis();
  return (
    <Grid>
      <StatTile
        icon={RefreshCw}
        label={t`Usual cycle`}
        value={i18n._(getDayCountMessage(Math.round(analysis.usualLengthDays)))}
        caption={i18n._(getCycleCaption(analysis))}
      />
      <StatTile
        icon={Droplet}
        tone="period"
        label={t`Usual period`}
        value={i18n._(getDayCountMessage(analysis.usualPeriodLengthDays))}
        caption={i18n._(getPeriodCaption(analysis))}
      />
    </Grid>
  );
}
