import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import { formatAge } from '@/i18n/babyLabels';
import { useToday } from '@/services/TodayProvider';
import { Button } from '@/ui/Button';
import { MoonOverHills } from '@/ui/illustrations/MoonOverHills';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { getRecoveryMessage } from './getRecoveryMessage';

/** Leads Home when the latest birth has no baby profile. */
export function RecoveryOverview({ birthDate }: { birthDate: LocalDate | undefined }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Column gap={14} style={{ paddingVertical: 8 }}>
      <MoonOverHills maximumWidth={210} />
      <Column gap={4}>
        {birthDate !== undefined && birthDate < today && (
          <Text variant="caption" color="textMuted" align="center">{t`Since the birth`}</Text>
        )}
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
