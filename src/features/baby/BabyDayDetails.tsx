import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { isInfant } from '@/domain/baby/getAge';
import type { LocalDate } from '@/domain/dates/localDate';
import { formatBabyAge, getBabyName } from '@/i18n/babyLabels';
import { useToday } from '@/services/TodayProvider';
import { useRecords } from '@/storage/readHooks';
import { Section } from '@/ui/Section';

import { DayTotalRows } from './DayTotalRows';

/** The entry tables load on first use, so they are read only for a baby who is under two on `date`. */
export function BabyDayDetails({ date }: { date: LocalDate }): ReactElement[] {
  const { i18n } = useLingui();
  const today = useToday();
  return useRecords('babies')
    .filter((baby) => date <= today && isInfant(baby.birthDate, date))
    .map((baby) => (
      <Section key={baby.id} title={getBabyName(i18n, baby)} subtitle={formatBabyAge(i18n, baby, date)}>
        <DayTotalRows babyId={baby.id} date={date} />
      </Section>
    ));
}
