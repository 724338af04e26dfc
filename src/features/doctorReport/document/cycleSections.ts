import { msg } from '@lingui/core/macro';

import { getCycleDay } from '@/domain/cycle/getCycleDay';
import { DAYS_PER_WEEK } from '@/domain/dates/localDate';
import { MAXIMUM_PAIN } from '@/domain/dayLog/dayLog';
import { isReadingDisturbed } from '@/domain/ovulation/findTemperatureRise';
import type { Report } from '@/domain/report/buildReport';
import { hasTemperatures, type ReportCycle } from '@/domain/report/listReportCycles';
import { countBleedingDays } from '@/domain/report/summarizeBleeding';
import { findWorstPain } from '@/domain/report/summarizeDayLogs';
import { fromMillicelsius } from '@/domain/units/temperature';
import { UNIT_SYMBOLS } from '@/i18n/createNumberFormats';
import { getDayCountMessage, PHASE_LABELS } from '@/i18n/cycleLabels';

import { createMarkup, type Markup, type MarkupValue } from './createMarkup';
import { createPlot, listEvenTicks } from './createPlot';
import { HALF_CHART_STYLE } from './printStyles';
import { renderTable } from './renderTable';
import type { ReportLocale } from './reportLocale';

// Every chart spans at least these values, so that cycles can be compared at a glance.
const COMMON_BOUNDS_MILLICELSIUS = [36_200, 37_000];
const COMMON_DAY_COUNT = 32;
const MAXIMUM_DAY_TICK_COUNT = 8;

export function renderCycleTable({ cycles }: Report, { i18n, formatDate }: ReportLocale): MarkupValue {
  function formatDayCount(dayCount: number | null): string | null {
    return dayCount === null ? null : i18n._(getDayCountMessage(dayCount));
  }

  const rows = cycles.map(({ startDate, lengthDays, periodLengthDays, isOnHormones, dayLogs }) => {
    const { ratedDayCount, heavyDayCount } = countBleedingDays(dayLogs);
    const worstPain = findWorstPain(dayLogs);
    return [
      [formatDate(startDate, 'shortWithYear'), isOnHormones && ' *'],
      formatDayCount(lengthDays),
      formatDayCount(periodLengthDays),
      formatDayCount(ratedDayCount > 0 ? heavyDayCount : null),
      worstPain && `${worstPain.pain}/${MAXIMUM_PAIN}`,
    ];
  });
  return [
    renderTable(
      i18n,
      [msg`First day`, msg`Cycle length`, PHASE_LABELS.period, msg`Heavy bleeding`, msg`Highest pain`],
      rows,
    ),
    cycles.some(({ isOnHormones }) => isOnHormones) &&
      createMarkup`<p class="detail">* ${i18n._(msg`On hormonal birth control`)}</p>`,
  ];
}

function renderTemperatureChart({ startDate, dayLogs }: ReportCycle, locale: ReportLocale): Markup {
  const { colors } = HALF_CHART_STYLE;
  const readings = dayLogs.flatMap(({ date, temperatureMillicelsius, isTemperatureDisturbed }) =>
    temperatureMillicelsius === undefined
      ? []
      : {
          cycleDay: getCycleDay(startDate, date),
          degrees: fromMillicelsius(temperatureMillicelsius, locale.temperatureUnit),
          isDisturbed: isReadingDisturbed(temperatureMillicelsius, isTemperatureDisturbed),
        },
  );
  const dayCount = Math.max(COMMON_DAY_COUNT, ...readings.map(({ cycleDay }) => cycleDay));
  const tickStepDays = DAYS_PER_WEEK * Math.ceil(dayCount / DAYS_PER_WEEK / MAXIMUM_DAY_TICK_COUNT);
  const spannedDegrees = [
    ...readings.map(({ degrees }) => degrees),
    ...COMMON_BOUNDS_MILLICELSIUS.map((millicelsius) => fromMillicelsius(millicelsius, locale.temperatureUnit)),
  ];
  const { getX, getY, renderPlot } = createPlot(HALF_CHART_STYLE, {
    xBounds: [0, dayCount + 1],
    yBounds: [Math.min(...spannedDegrees), Math.max(...spannedDegrees)],
    xTicks: listEvenTicks(1, dayCount, tickStepDays),
    formatYTick: (value) => locale.formatNumber(value, 1, 1),
  });

  // The line joins consecutive days only, because a missing reading is never interpolated.
  const linePath = readings
    .filter(({ isDisturbed }) => !isDisturbed)
    .map(({ cycleDay, degrees }, index, validReadings) => {
      const command = validReadings[index - 1]?.cycleDay === cycleDay - 1 ? 'L' : 'M';
      return `${command}${getX(cycleDay)} ${getY(degrees)}`;
    });
  const points = readings.map(
    ({ cycleDay, degrees, isDisturbed }) =>
      createMarkup`<circle cx="${getX(cycleDay)}" cy="${getY(degrees)}" r="2.2" fill="${isDisturbed ? colors.surface : colors.accent}" />`,
  );
  return createMarkup`<figure class="half">
    <figcaption><b>${locale.formatDate(startDate, 'longWithYear')}</b></figcaption>
    ${renderPlot(createMarkup`<g stroke="${colors.accent}"><path d="${linePath}" fill="none" />${points}</g>`)}
  </figure>`;
}

export function renderTemperatures({ cycles }: Report, locale: ReportLocale): MarkupValue {
  const unit = UNIT_SYMBOLS[locale.temperatureUnit];
  const legend = locale.i18n._(msg`Waking temperature in ${unit} by cycle day. Hollow dots are disturbed readings.`);
  return [
    createMarkup`<p class="introduction">${legend}</p>`,
    cycles.filter(hasTemperatures).map((cycle) => renderTemperatureChart(cycle, locale)),
  ];
}
