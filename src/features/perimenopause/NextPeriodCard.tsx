import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import { hasScheduledBreak } from '@/domain/contraception/packSchedule';
import { findNextPeriodRange } from '@/domain/perimenopause/findNextPeriodRange';
import { PAUSE_MESSAGES } from '@/i18n/cycleLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

function useExplanation(): string {
  const { t, i18n } = useLingui();
  const { pauseReason, hormonalCourse, predictions } = useCycleAnalysis();
  if (pauseReason) return i18n._(PAUSE_MESSAGES[pauseReason]);
  if (hormonalCourse && !hasScheduledBreak(hormonalCourse)) return t`Bleeding may be irregular or absent`;
  if (!predictions[0]) return t`The expected dates have passed. Long gaps are common in perimenopause.`;
  if (predictions[0].isRoughGuess) return t`Your cycles vary a lot, so this range is a rough guess.`;
  return t`It will most likely start in this range, but it can skip.`;
}

export function NextPeriodCard({ badge, action }: { badge: ReactNode; action: ReactNode }): ReactElement | null {
  const { t } = useLingui();
  const { formatDateRange } = useFormats();
  const analysis = useCycleAnalysis();
  const explanation = useExplanation();
  const range = findNextPeriodRange(analysis);
  if (analysis.status === 'empty' || analysis.pauseReason === 'menopause') {
    return null;
  }
  return (
    <Card>
      <Column gap={2}>
        <Text variant="label" role="heading">
          {analysis.hormonalCourse ? t`Withdrawal bleed` : t`Next period`}
        </Text>
        <Row isWrapping justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="heading">{range ? formatDateRange(range) : t`No date to predict`}</Text>
          {range && badge}
        </Row>
        <Text variant="caption" color="textMuted">
          {explanation}
        </Text>
      </Column>
      {action}
    </Card>
  );
}
