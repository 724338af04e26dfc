import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Prediction } from '@/domain/cycle/cycleAnalysis';
import { getYear } from '@/domain/dates/months';
import { getMarginMessage } from '@/i18n/cycleLabels';
import { joinDetails } from '@/i18n/joinDetails';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useVisiblePredictions } from '@/storage/cycleHooks';
import { Column } from '@/ui/layout';
import { ListGroup, useRowStyle } from '@/ui/ListGroup';
import { LockedRow } from '@/ui/LockedRow';
import { Section } from '@/ui/Section';
import { Subtitle } from '@/ui/Subtitle';
import { Text } from '@/ui/Text';
import { useHasLargeText } from '@/ui/useHasLargeText';
import { useIsCompact } from '@/ui/useIsCompact';

import { BAND_HEIGHT, MarginBand } from './MarginBand';

// Keeps a narrow margin from filling the row when it is the widest one shown.
const MINIMUM_SCALE_DAYS = 22;

function PredictionRow({ prediction, scaleDays }: { prediction: Prediction; scaleDays: number }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDate, formatDateRange } = useFormats();
  const { usualPeriodLengthDays } = useCycleAnalysis();
  const rowStyle = useRowStyle();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const { marginDays } = prediction;
  const year = getYear(prediction.startDate);
  const startDate = formatDate(prediction.startDate, 'long');
  const endDate = formatDate(prediction.endDate, 'longWithYear');
  const marginText = i18n._(getMarginMessage(marginDays));
  const roughGuessText = prediction.isRoughGuess && t`Rough guess`;
  const caption = joinDetails(year !== getYear(today) && String(year), isCompact && marginText, roughGuessText);
  const label = t({
    message: plural(marginDays, {
      one: `${startDate} to ${endDate}, give or take # day`,
      other: `${startDate} to ${endDate}, give or take # days`,
    }),
  });
  return (
    <View accessible role="listitem" aria-label={joinLabels(label, roughGuessText)} style={rowStyle}>
      <Column gap={0} style={{ flex: 6 }}>
        <Text variant="label">{formatDateRange(prediction)}</Text>
        <Subtitle text={caption} />
      </Column>
      {!hasLargeText && (
        <View style={{ flex: 5, height: BAND_HEIGHT }}>
          <MarginBand fraction={(usualPeriodLengthDays + 2 * marginDays) / scaleDays} color="periodSoft" />
          <MarginBand fraction={usualPeriodLengthDays / scaleDays} color="period" />
        </View>
      )}
      {!isCompact && (
        <Text variant="caption" color="textMuted" align="right" style={{ flex: 3.2 }}>
          {marginText}
        </Text>
      )}
    </View>
  );
}

export function PredictionList(): ReactElement {
  const { t } = useLingui();
  const { predictions, hormonalCourse, usualPeriodLengthDays } = useCycleAnalysis();
  const visiblePredictions = useVisiblePredictions();
  const widestMarginDays = Math.max(...visiblePredictions.map(({ marginDays }) => marginDays));
  const scaleDays = Math.max(MINIMUM_SCALE_DAYS, usualPeriodLengthDays + 2 * widestMarginDays);
  return (
    <Section
      title={hormonalCourse ? t`Withdrawal bleeds ahead` : t`Periods ahead`}
      subtitle={
        hormonalCourse
          ? t`On hormonal birth control, bleeding can move or not come at all.`
          : t`The further ahead, the wider the margin.`
      }
    >
      <ListGroup>
        {visiblePredictions.map((prediction) => (
          <PredictionRow key={prediction.startDate} prediction={prediction} scaleDays={scaleDays} />
        ))}
        {visiblePredictions.length < predictions.length && (
          <LockedRow
            icon={CalendarRange}
            title={t`Later periods`}
            subtitle={t`The free version predicts your next two periods.`}
          />
        )}
      </ListGroup>
    </Section>
  );
}
