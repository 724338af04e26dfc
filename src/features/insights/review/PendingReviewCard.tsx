import { useLingui } from '@lingui/react/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import type { Cycle } from '@/domain/cycle/cycleAnalysis';
import { findPendingReview } from '@/domain/review/findPendingReview';
import { useCycleDatesText } from '@/features/insights/useCycleDatesText';
import { useOpenCycleReview } from '@/features/insights/useOpenCycleReview';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { ListRow } from '@/ui/ListRow';

function ReviewRow({ cycle }: { cycle: Cycle }): ReactElement {
  const { t, i18n } = useLingui();
  const datesText = useCycleDatesText(cycle);
  const openReview = useOpenCycleReview(cycle);
  const subtitle =
    cycle.lengthDays === null
      ? t`The cycle length comes with your next period.`
      : `${datesText} · ${i18n._(getDayCountMessage(cycle.lengthDays))}`;
  return <ListRow icon={Sparkles} title={t`Your cycle review is ready`} subtitle={subtitle} onPress={openReview} />;
}

export function PendingReviewCard(): ReactElement | null {
  const pendingReview = findPendingReview(useCycleAnalysis());
  return pendingReview && <ReviewRow cycle={pendingReview.cycle} />;
}
