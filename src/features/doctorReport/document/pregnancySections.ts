import { msg } from '@lingui/core/macro';

import { getGestationalAge } from '@/domain/pregnancy/gestation';
import type { Report } from '@/domain/report/buildReport';
import { formatDuration } from '@/i18n/formatDuration';

import { createMarkup, type MarkupValue } from './createMarkup';
import { renderTable } from './renderTable';
import type { ReportLocale } from './reportLocale';
import { getWeeksAndDaysMessage } from './reportMessages';

export function renderKickCounts({ kickCounts }: Report, { i18n, formatDate, formatTime }: ReportLocale): MarkupValue {
  return renderTable(
    i18n,
    [msg`Date`, msg`Movements`, msg`Duration`, msg`Remark`],
    kickCounts.map(({ date, time, kickCount, elapsedMilliseconds, status }) => [
      `${formatDate(date, 'shortWithYear')}, ${formatTime(time)}`,
      kickCount,
      formatDuration(i18n, elapsedMilliseconds),
      [
        status === 'timedOut' && createMarkup`<b>${i18n._(msg`Fewer than 10 in 2 hours`)}</b>`,
        status === 'stopped' && i18n._(msg`Stopped early`),
      ],
    ]),
  );
}

export function renderPastPregnancies({ pastPregnancies }: Report, { i18n, formatDate }: ReportLocale): MarkupValue {
  return renderTable(
    i18n,
    [msg`Ended on`, msg`Duration`, msg`Remark`],
    pastPregnancies.map((pregnancy) => [
      formatDate(pregnancy.endDate, 'shortWithYear'),
      i18n._(getWeeksAndDaysMessage(getGestationalAge(pregnancy, pregnancy.endDate))),
      pregnancy.hasEndedInBirth === true && i18n._(msg`Birth`),
    ]),
  );
}
