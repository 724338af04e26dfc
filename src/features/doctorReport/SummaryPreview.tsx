import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Report } from '@/domain/report/buildReport';
import { joinLabels } from '@/i18n/joinLabels';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';
import { FONT_FAMILIES } from '@/ui/theme/typography';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import { describeSummary } from './document/describeSummary';
import { describeCycleChart, renderCycleChart } from './document/renderCycleChart';
import type { ReportLocale } from './document/reportLocale';
import type { SummaryFact } from './document/summaryFact';
import { PaperStack } from './PaperStack';

const CHART_HEIGHT = 130;

type SummaryPreviewProps = { report: Report; locale: ReportLocale };

function FactRow({ fact, absentValueText }: { fact: SummaryFact; absentValueText: string }): ReactElement {
  const { label, value, detail } = fact;
  return (
    <View accessible aria-label={joinLabels(label, value ?? absentValueText, detail)}>
      <Row isWrapping justify="space-between" style={{ rowGap: 0 }}>
        <Text>{label}</Text>
        {value === undefined ? <Text color="textMuted">{absentValueText}</Text> : <Text variant="label">{value}</Text>}
      </Row>
      {detail !== undefined && (
        <Text variant="footnote" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

function CycleChart({ report, locale }: SummaryPreviewProps): ReactElement {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const style = { width, height: CHART_HEIGHT, colors, fontFamily: FONT_FAMILIES.medium };
  const lengths = report.cycles.flatMap(({ lengthDays }) => lengthDays ?? []);
  return (
    <View
      accessible
      role="img"
      aria-label={`${describeCycleChart(report.cycles, locale)} ${lengths.join(', ')}`}
      onLayout={handleLayout}
    >
      <SvgXml xml={renderCycleChart(report.cycles, style, locale).source} />
    </View>
  );
}

/** The content of page 1, in the report's language. */
export function SummaryPreview({ report, locale }: SummaryPreviewProps): ReactElement {
  const { colors } = useTheme();
  const { title, subtitle, absentValueText, groups } = describeSummary(report, locale);
  return (
    <PaperStack>
      <Column gap={2}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </Column>
      {groups.map((group) => (
        <Column key={group.id} gap={8}>
          <View style={{ borderBottomWidth: 1, borderBottomColor: colors.border, paddingBottom: 4 }}>
            <Text variant="captionStrong" color="accent" role="heading">
              {group.title}
            </Text>
          </View>
          {group.facts.map((fact) => (
            <FactRow key={fact.label} fact={fact} absentValueText={absentValueText} />
          ))}
          {group.id === 'cycles' && report.cycleStatistics && <CycleChart report={report} locale={locale} />}
        </Column>
      ))}
    </PaperStack>
  );
}
