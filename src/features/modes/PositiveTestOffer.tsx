import { useLingui } from '@lingui/react/macro';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import type { ReactElement } from 'react';

import { findPositiveTestDate, POSITIVE_TEST_NOTICE_ID } from '@/domain/modes/findPositiveTestDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { useRecord } from '@/storage/readHooks';
import { useDismissNotice } from '@/storage/useDismissNotice';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { useSwitchMode } from './useSwitchMode';

export function PositiveTestOffer(): ReactElement | null {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  const today = useToday();
  const history = useCycleHistory();
  const lastPeriodStartDate = useCycleAnalysis().cycles.at(-1)?.startDate;
  const dismissalDate = useRecord('noticeDismissals', POSITIVE_TEST_NOTICE_ID)?.date;
  const dismissNotice = useDismissNotice();
  const switchMode = useSwitchMode();
  const testDate = findPositiveTestDate({ history, lastPeriodStartDate, dismissalDate, today });
  if (testDate === null) {
    return null;
  }
  const date = formatDate(testDate, 'long');
  return (
    <Notice
      icon={TestTube}
      title={t`Positive pregnancy test on ${date}`}
      message={t`Pregnancy mode is there if you want it. Nothing changes unless you choose it.`}
      onDismiss={() => dismissNotice(POSITIVE_TEST_NOTICE_ID)}
    >
      <Button label={t`Use pregnancy mode`} size="small" onPress={() => switchMode('pregnancy')} />
    </Notice>
  );
}
