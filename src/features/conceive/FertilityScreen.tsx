import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useState } from 'react';

import { type ChartPage, listChartPages } from '@/domain/conceive/listChartPages';
import { getDaysBetween, getEarlierDate } from '@/domain/dates/localDate';
import type { Ovulation } from '@/domain/ovulation/ovulation';
import { useFormats } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Card } from '@/ui/Card';
import { AddPeriodDatesButton } from '@/ui/dayLog/AddPeriodDatesButton';
import { EmptyState } from '@/ui/EmptyState';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { BestDaysCard } from './BestDaysCard';
import { ChartIllustration } from './chart/ChartIllustration';
import { InteractiveChartCard } from './chart/InteractiveChartCard';
import { StepNavigator } from './chart/StepNavigator';
import { useTemperatureChart } from './chart/useTemperatureChart';
import { getDaysPastOvulationMessage } from './conceiveMessages';

function useOverline({ cycle }: ChartPage, ovulation: Ovulation | null): string {
  const { t, i18n } = useLingui();
  const today = useToday();
  const { cycleDay } = useCycleAnalysis();
  const { lengthDays } = cycle;
  if (lengthDays !== null) {
    return t`${lengthDays}-day cycle`;
  }
  if (cycleDay === null) {
    return t`Predictions are paused`;
  }
  const isPastObservedOvulation = ovulation !== null && ovulation.evidence !== 'calendar' && ovulation.date < today;
  return isPastObservedOvulation
    ? `${t`Cycle day ${cycleDay}`} · ${i18n._(getDaysPastOvulationMessage(getDaysBetween(ovulation.date, today)))}`
    : t`Cycle day ${cycleDay}`;
}

function useTitle(ovulation: Ovulation | null): string {
  const { t } = useLingui();
  const today = useToday();
  if (ovulation?.evidence === 'temperature') return t`Ovulation confirmed`;
  if (ovulation?.evidence === 'ovulationTest') return t`Ovulation test positive`;
  return ovulation && ovulation.date >= today ? t`Ovulation expected` : t`Ovulation not confirmed`;
}

function CyclePage({ page, pager }: { page: ChartPage; pager: ReactNode }): ReactElement {
  const chart = useTemperatureChart(page);
  const { ovulation, fertileWindow } = chart;
  const overline = useOverline(page, ovulation);
  const title = useTitle(ovulation);
  return (
    <>
      <PageTitle overline={overline} title={title} />
      {pager}
      <InteractiveChartCard chart={chart} />
      {ovulation && fertileWindow && <BestDaysCard ovulation={ovulation} />}
    </>
  );
}

export function FertilityScreen({ route }: ScreenProps<'Fertility'>): ReactElement {
  const { t } = useLingui();
  const { formatDate, formatDateRange } = useFormats();
  const today = useToday();
  const pages = listChartPages(useCycleAnalysis().cycles, today);
  const [pageStartDate, setPageStartDate] = useState(route.params?.cycleStartDate);
  const page = pages.find(({ range }) => range.startDate === pageStartDate) ?? pages.at(-1);
  if (!page) {
    return (
      <Screen title={t`Fertility`} glow="fertile">
        <EmptyState
          illustration={
            <Card>
              <ChartIllustration />
            </Card>
          }
          title={t`A chart starts with a period`}
          message={t`Add the first day of your last period, and your temperatures will line up by cycle day.`}
        >
          <AddPeriodDatesButton />
        </EmptyState>
      </Screen>
    );
  }
  const pageIndex = pages.indexOf(page);
  const date = formatDate(page.cycle.startDate, 'shortWithYear');
  const pager = (
    <StepNavigator
      title={page.cycle.endDate === null ? t`This cycle` : t`Cycle from ${date}`}
      caption={formatDateRange({ ...page.range, endDate: getEarlierDate(page.range.endDate, today) })}
      previousLabel={t`Earlier chart`}
      nextLabel={t`Later chart`}
      hasPrevious={pageIndex > 0}
      hasNext={pageIndex < pages.length - 1}
      onStep={(step) => setPageStartDate(pages[pageIndex + step]?.range.startDate)}
    />
  );
  return (
    <Screen title={t`Fertility`} glow="fertile">
      <CyclePage page={page} pager={pager} />
    </Screen>
  );
}
