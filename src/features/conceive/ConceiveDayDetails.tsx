import { useLingui } from '@lingui/react/macro';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { findPregnancyTestDate, getFertilityStage } from '@/domain/conceive/fertilityStage';
import { findCycle } from '@/domain/cycle/describeDay';
import { isDateInRange, type LocalDate } from '@/domain/dates/localDate';
import { FERTILE_WINDOW_CAVEAT, OVULATION_EVIDENCE_MESSAGES } from '@/i18n/cycleLabels';
import { useCycleAnalysis, useVisiblePredictions } from '@/storage/cycleHooks';
import { useProfile } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';

import { getDaysPastOvulationMessage } from './conceiveMessages';

/** In conceive mode, the position of the calendar's selected `date` relative to ovulation. */
export function ConceiveDayDetails({ date }: { date: LocalDate }): ReactElement | null {
  const { t, i18n } = useLingui();
  const { mode } = useProfile();
  const analysis = useCycleAnalysis();
  const predictions = useVisiblePredictions();
  if (mode !== 'conceive') {
    return null;
  }
  const testDate = findPregnancyTestDate(analysis);
  if (date === testDate) {
    return (
      <ListRow
        icon={CalendarHeart}
        title={t`First useful day for a pregnancy test`}
        subtitle={t`An earlier test can miss a pregnancy`}
      />
    );
  }
  const source =
    testDate !== null && date > testDate
      ? predictions.find(({ fertileWindow }) => fertileWindow && isDateInRange(date, fertileWindow))
      : findCycle(analysis.cycles, date);
  if (!source?.ovulation || !source.fertileWindow) {
    return null;
  }
  const stage = getFertilityStage(source.ovulation.date, date);
  const evidence = i18n._(OVULATION_EVIDENCE_MESSAGES[source.ovulation.evidence]);
  if (stage.type === 'bestDay') {
    const subtitle = `${evidence} ${i18n._(FERTILE_WINDOW_CAVEAT)}`;
    return <ListRow icon={Sprout} tone="fertile" title={t`One of your best days`} subtitle={subtitle} />;
  }
  return stage.type === 'pastOvulation' ? (
    <ListRow
      icon={Hourglass}
      title={i18n._(getDaysPastOvulationMessage(stage.daysPastOvulation))}
      subtitle={evidence}
    />
  ) : null;
}
