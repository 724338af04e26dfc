import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { describeCareDay } from '@/domain/baby/describeCareDay';
import type { LocalDate } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { useCareEntries, useClockReading } from './babyHooks';
import { CARE_CATEGORIES, CATEGORY_DEFINITIONS } from './careCategories';
import { formatDayTotals } from './careText';

/** The totals of `date`. Each row opens its log at that date. */
export function DayTotalRows({ babyId, date }: { babyId: string; date: LocalDate }): ReactElement {
  const { i18n } = useLingui();
  const formats = useFormats();
  const navigation = useNavigation();
  const day = describeCareDay(useCareEntries(babyId), date, useClockReading());
  return (
    <ListGroup>
      {CARE_CATEGORIES.map((category) => (
        <ListRow
          key={category}
          icon={CATEGORY_DEFINITIONS[category].icon}
          tone={CATEGORY_DEFINITIONS[category].tone}
          title={i18n._(CATEGORY_DEFINITIONS[category].label)}
          subtitle={formatDayTotals(i18n, formats, day, category)}
          onPress={() => navigation.navigate('CareLog', { babyId, category, date })}
        />
      ))}
    </ListGroup>
  );
}
