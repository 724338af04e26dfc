import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { isPregnancyCycle } from '@/domain/cycle/cyclePredicates';
import { getCycleTimeline } from '@/domain/review/cycleTimeline';
import { EXCLUSION_MESSAGES, getCycleDayMessage } from '@/features/insights/cycleMessages';
import { TimelineBar } from '@/features/insights/TimelineBar';
import { useCycleDatesText } from '@/features/insights/useCycleDatesText';
import { useOpenCycleReview } from '@/features/insights/useOpenCycleReview';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { useRowStyle } from '@/ui/ListGroup';
import { ListRow, RowContent } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

/** A cycle during which predictions were paused has no length, bar or review. */
export function CycleRow({ cycle, scaleDays }: { cycle: Cycle; scaleDays: number }): ReactElement {
  const { t, i18n } = useLingui();
  const { status } = useCycleAnalysis();
  const rowStyle = useRowStyle();
  const datesText = useCycleDatesText(cycle);
  const openReview = useOpenCycleReview(cycle);
  const timeline = getCycleTimeline(cycle, useToday());
  const isCurrent = cycle.endDate === null;
  const exclusionText = cycle.exclusionReason ? i18n._(EXCLUSION_MESSAGES[cycle.exclusionReason]) : undefined;
  if (isCurrent && status === 'paused') {
    return <ListRow title={datesText} subtitle={t`Predictions are paused`} />;
  }
  if (isPregnancyCycle(cycle)) {
    return <ListRow title={datesText} subtitle={i18n._(EXCLUSION_MESSAGES.pregnancy)} />;
  }
  const lengthText = i18n._(isCurrent ? getCycleDayMessage(timeline.dayCount) : getDayCountMessage(timeline.dayCount));
  return (
    <Touchable label={joinLabels(datesText, lengthText, exclusionText)} onPress={openReview} style={rowStyle}>
      <Column gap={8} isFlexible>
        <Row>
          <RowContent title={datesText} value={lengthText} />
        </Row>
        <TimelineBar timeline={timeline} scaleDays={scaleDays} isMuted={exclusionText !== undefined} />
        {exclusionText !== undefined && (
          <Text variant="caption" color="textMuted">
            {exclusionText}
          </Text>
        )}
      </Column>
      <Icon icon={ChevronRight} color="textMuted" />
    </Touchable>
  );
}
