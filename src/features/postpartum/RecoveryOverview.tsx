import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { POSTPARTUM_PAUSE_DAYS } from '@/domain/cycle/listInterruptions';
import { getDaysBetween, type LocalDate } from '@/domain/dates/localDate';
import { formatAge } from '@/i18n/babyLabels';
import { useToday } from '@/services/TodayProvider';
import { Button } from '@/ui/Button';
import { MoonOverHills } from '@/ui/illustrations/MoonOverHills';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

const EARLY_RECOVERY_DAYS = 14;

/** The messages mention no baby and assume no feeling about the birth. */
export function getRecoveryMessage(birthDate: LocalDate, today: LocalDate): MessageDescriptor {
  const dayCount = getDaysBetween(birthDate, today);
  if (dayCount < EARLY_RECOVERY_DAYS) {
    return msg`Bleeding, cramps and soreness are usual now, and should ease day by day. Rest when you can.`;
  }
  return dayCount <= POSTPARTUM_PAUSE_DAYS
    ? msg`Bleeding usually gets lighter over these weeks. It’s a good time to book your own checkup.`
    : msg`Recovery has no deadline. Pain, leaking or low mood can be treated, so tell your doctor or midwife.`;
}

/** Leads Home when the latest birth has no baby profile. */
export function RecoveryOverview({ birthDate }: { birthDate: LocalDate | undefined }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Column gap={14} style={{ paddingVertical: 8 }}>
      <MoonOverHills maximumWidth={210} />
      <Column gap={4}>
        <Text variant="title" align="center">
          {birthDate ? formatAge(i18n, birthDate, today) : t`One day at a time`}
        </Text>
        <Text color="textMuted" align="center">
          {birthDate
            ? i18n._(getRecoveryMessage(birthDate, today))
            : t`With the date of the birth, the bleeding that follows it won’t be counted as a period.`}
        </Text>
      </Column>
      {birthDate === undefined && (
        <Button label={t`Add the date`} variant="soft" onPress={() => navigation.navigate('BabySetup')} />
      )}
    </Column>
  );
}
