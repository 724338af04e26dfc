import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { findRecentMissedPeriod, getMissedPeriodNoticeId } from '@/domain/review/missedPeriod';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { useDismissNotice } from '@/storage/useDismissNotice';

import { MissedPeriodQuestion } from './MissedPeriodQuestion';

export function RecentMissedPeriodQuestion(): ReactElement | null {
  const { t } = useLingui();
  const dismissNotice = useDismissNotice();
  const cycle = findRecentMissedPeriod(useCycleAnalysis(), useRecords('noticeDismissals'));
  if (!cycle) {
    return null;
  }
  return (
    <MissedPeriodQuestion
      cycle={cycle}
      onDismiss={() => dismissNotice(getMissedPeriodNoticeId(cycle), { undoMessage: t`Message dismissed` })}
    />
  );
}
