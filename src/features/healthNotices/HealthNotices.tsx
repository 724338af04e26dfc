import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { type HealthNoticeType, listHealthNotices } from '@/domain/notices/listHealthNotices';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { useDismissNotice } from '@/storage/useDismissNotice';
import { Notice } from '@/ui/Notice';

const NOTICE_TEXTS: Record<HealthNoticeType, { title: MessageDescriptor; message: MessageDescriptor }> = {
  longBleeding: {
    title: msg`Bleeding for more than 8 days`,
    message: msg`That is longer than most periods. Contact a doctor this week. If you soak a pad within an hour or feel faint, get urgent care now.`,
  },
  absentPeriod: {
    title: msg`90 days without a period`,
    message: msg`If none is missing from your log, contact a doctor in the next two weeks. If you could be pregnant, take a test now.`,
  },
  intermenstrualBleeding: {
    title: msg`Bleeding between periods`,
    message: msg`You logged it in more than one recent cycle. It is often harmless, but ask a doctor to check it within a few weeks.`,
  },
  severePain: {
    title: msg`Severe pain more than once`,
    message: msg`You logged pain of 7 or more in at least 2 of your last 3 cycles. A doctor can help, so book a visit within a few weeks. If pain is sudden or unbearable, get urgent care now.`,
  },
};

export function HealthNotices(): ReactElement[] {
  const { t, i18n } = useLingui();
  const history = useCycleHistory();
  const analysis = useCycleAnalysis();
  const dismissals = useRecords('noticeDismissals');
  const today = useToday();
  const dismissNotice = useDismissNotice();
  return listHealthNotices({ history, analysis, dismissals, today }).map(({ id, type }) => (
    <Notice
      key={id}
      tone="warning"
      icon={Stethoscope}
      title={i18n._(NOTICE_TEXTS[type].title)}
      message={i18n._(NOTICE_TEXTS[type].message)}
      onDismiss={() => dismissNotice(id, { undoMessage: t`Message dismissed` })}
    />
  ));
}
