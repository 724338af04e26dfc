import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ChartLine from 'lucide-react-native/icons/chart-line';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import type { ReactElement } from 'react';

import { describeTemperatures } from '@/domain/conceive/describeTemperatures';
import { findPregnancyTestDate } from '@/domain/conceive/fertilityStage';
import { sliceCycleDayLogs } from '@/domain/cycle/sliceCycleDayLogs';
import type { DayLog } from '@/domain/dayLog/dayLog';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useRecords } from '@/storage/readHooks';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { getTemperatureSummaryMessage } from './conceiveMessages';

/** Empty while predictions are paused, when the last cycle may be that of an ended pregnancy. */
function useCurrentCycleDayLogs(): DayLog[] {
  const today = useToday();
  const dayLogs = useRecords('dayLogs');
  const { cycles, status } = useCycleAnalysis();
  const cycle = cycles.at(-1);
  return cycle && status !== 'paused' ? sliceCycleDayLogs(dayLogs, cycle, today) : [];
}

export function PregnancyTestRow(): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const today = useToday();
  const analysis = useCycleAnalysis();
  const lastResult = useCurrentCycleDayLogs().findLast((dayLog) => dayLog.pregnancyTest)?.pregnancyTest;
  const isBetweenPeriods = analysis.status !== 'stale' && analysis.cycles.at(-1)?.period.hasEnded;
  if (!isBetweenPeriods || lastResult === 'positive') {
    return null;
  }
  const testDate = findPregnancyTestDate(analysis);
  const date = testDate && formatDate(testDate, 'short');
  const timingText = date ? t`Pregnancy test from ${date}` : t`Pregnancy test 21 days after intercourse`;
  const isTooEarly = testDate === null || today < testDate;
  return (
    <ListRow
      icon={CalendarHeart}
      title={isTooEarly ? timingText : t`A pregnancy test is useful now`}
      subtitle={
        isTooEarly
          ? t`An earlier test can miss a pregnancy`
          : t`If it’s negative and no period comes, test again in a few days`
      }
      onPress={() => navigation.navigate('DayLog', { date: today, leadingSection: 'tests' })}
    />
  );
}

export function TemperatureChartRow(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const dayLogs = useRecords('dayLogs');
  const cycle = useCycleAnalysis().cycles.at(-1);
  return (
    <ListRow
      icon={ChartLine}
      title={t`Temperature chart`}
      subtitle={cycle && i18n._(getTemperatureSummaryMessage(describeTemperatures(dayLogs, cycle, today), formats))}
      onPress={() => navigation.navigate('Fertility')}
    />
  );
}

function OvulationTestsRow(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const tests = useCurrentCycleDayLogs().filter((dayLog) => dayLog.ovulationTest);
  const testCount = tests.length;
  const positiveDate = tests.findLast((dayLog) => dayLog.ovulationTest === 'positive')?.date;
  const date = positiveDate && formatDate(positiveDate, 'short');
  const countText = t({ message: plural(testCount, { one: '# test this cycle', other: '# tests this cycle' }) });
  const summary = date ? `${t`Positive on ${date}`} · ${countText}` : countText;
  return (
    <ListRow
      icon={TestTube}
      tone="fertile"
      title={t`Ovulation tests`}
      subtitle={testCount > 0 ? summary : t`A positive test shows that ovulation is near`}
      onPress={() => navigation.navigate('OvulationTests')}
    />
  );
}

export function ConceiveRows(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <TemperatureChartRow />
      <OvulationTestsRow />
      <ListRow
        icon={BookOpen}
        tone="warning"
        title={t`Good to know`}
        subtitle={t`Measuring, folic acid and when to get help`}
        onPress={() => navigation.navigate('ConceiveGuide')}
      />
    </ListGroup>
  );
}
