import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';

import { addDays } from '@/domain/dates/localDate';
import {
  getDueGestationalDay,
  getGestationalAge,
  SECOND_TRIMESTER_START_DAY,
  TERM_START_DAY,
  THIRD_TRIMESTER_START_DAY,
} from '@/domain/pregnancy/gestation';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { useFormats } from '@/i18n/LocaleProvider';
import { formatGestationalAge, TRIMESTER_LABELS } from '@/i18n/pregnancyLabels';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

const MILESTONES = [
  { gestationalDay: 0, label: TRIMESTER_LABELS[1] },
  { gestationalDay: SECOND_TRIMESTER_START_DAY, label: TRIMESTER_LABELS[2] },
  { gestationalDay: THIRD_TRIMESTER_START_DAY, label: TRIMESTER_LABELS[3] },
  { gestationalDay: TERM_START_DAY, label: msg`37 full weeks` },
];

export function MilestonesCard({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDate } = useFormats();
  const age = getGestationalAge(pregnancy, useToday());
  const dueDay = getDueGestationalDay(pregnancy);
  const title = t`Your timeline`;
  return (
    <Card title={title} accessory={formatGestationalAge(i18n, age)}>
      <ProgressBar label={title} fraction={age.totalDays / dueDay} />
      {[...MILESTONES, { gestationalDay: dueDay, label: msg`Estimated due date` }].map(({ gestationalDay, label }) => {
        const isReached = age.totalDays >= gestationalDay;
        return (
          <Row key={gestationalDay} accessible gap={10}>
            <Icon icon={isReached ? CircleCheck : CircleDashed} color={isReached ? 'accent' : 'textMuted'} />
            <Row isFlexible isWrapping justify="space-between" gap={10} style={{ rowGap: 0 }}>
              <Text variant="bodyStrong">{i18n._(label)}</Text>
              <Text color="textMuted">
                {formatDate(addDays(pregnancy.gestationalStartDate, gestationalDay), 'short')}
              </Text>
            </Row>
          </Row>
        );
      })}
      <Text
        variant="caption"
        color="textMuted"
      >{t`The due date is an estimate. Few babies are born on that exact day.`}</Text>
    </Card>
  );
}
