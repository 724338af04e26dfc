import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { buildWheel, type Wheel } from '@/domain/cycle/buildWheel';
import { isPeriodOverdue } from '@/domain/cycle/isPeriodOverdue';
import { FERTILE_WINDOW_CAVEAT, PAUSE_MESSAGES } from '@/i18n/cycleLabels';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { ConfidenceBadge } from './ConfidenceBadge';
import { CycleActions } from './CycleActions';
import { PeriodButton } from './PeriodButton';
import { StaleLogNotice } from './StaleLogNotice';
import { UnconfirmedBleedingNotice } from './UnconfirmedBleedingNotice';
import { useWheelText } from './useWheelText';

function NextPeriodCard({ wheel }: { wheel: Wheel }): ReactElement {
  const { i18n } = useLingui();
  const { status, hormonalCourse, predictions } = useCycleAnalysis();
  const { lead, figure, detail } = useWheelText(wheel);
  return (
    <Card title={lead} accessory={predictions.length > 0 && <ConfidenceBadge />}>
      <Column gap={2} style={{ marginTop: -12 }}>
        <Text variant="title">{figure}</Text>
        <Text>{detail}</Text>
        {!hormonalCourse && (
          <Text variant="caption" color="textMuted">
            {i18n._(FERTILE_WINDOW_CAVEAT)}
          </Text>
        )}
      </Column>
      {isPeriodOverdue(status) ? <CycleActions /> : <PeriodButton />}
    </Card>
  );
}

/** The cycle on the postpartum Home: why predictions are paused, or the next period once one has been logged. */
export function PeriodReturnCard(): ReactElement {
  const { t, i18n } = useLingui();
  const analysis = useCycleAnalysis();
  const wheel = buildWheel(analysis, useToday());
  const isUnpredictable = analysis.hormonalCourse !== null && analysis.pauseReason === null;
  return (
    <>
      <UnconfirmedBleedingNotice />
      <StaleLogNotice />
      {wheel && !analysis.pauseReason ? (
        <NextPeriodCard wheel={wheel} />
      ) : (
        <Card title={t`Your periods`}>
          <Text color="textMuted">
            {isUnpredictable
              ? t`Bleeding may be irregular or absent`
              : i18n._(PAUSE_MESSAGES[analysis.pauseReason ?? 'afterPregnancy'])}
          </Text>
          <PeriodButton />
        </Card>
      )}
    </>
  );
}
