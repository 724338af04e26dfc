import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Report } from '@/domain/report/buildReport';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';
import { FONT_FAMILIES } from '@/ui/theme/typography';
import { joinLabels } from '@/ui/Touchable';
import { useMeasuredWidth } from '@/ui/useMeasuredWidth';

import { describeSummary } from './document/describeSummary';
import { describeCycleChart, renderCycleChart } from './document/renderCycleChart';
import type { ReportLocale } from './document/reportLocale';
import type { SummaryFact } from './document/summaryFact';

const CHART_HEIGHT = 130;

type SummaryPreviewProps = { report: Report; locale: ReportLocale };

function FactCell({ fact, absentValueText }: { fact: SummaryFact; absentValueText: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { label, value, detail } = fact;
  return (
    <Column
      accessible
      aria-label={joinLabels(label, value ?? absentValueText, detail)}
      gap={1}
      style={{ flexBasis: fontScale > COMPACT_FONT_SCALE ? '100%' : '40%', flexGrow: 1 }}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {value === undefined ? <Text color="textMuted">{absentValueText}</Text> : <Text variant="label">{value}</Text>}
      {detail !== undefined && (
        <Text variant="footnote" color="textMuted">
          {detail}
        </Text>
      )}
    </Column>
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
    <Card title={title} subtitle={subtitle} gap={14}>
      {groups.map((group) => (
        <Column key={group.id} gap={8} style={{ borderTopWidth: 1, borderTopColor: colors.border, paddingTop: 12 }}>
          <Text variant="captionStrong" color="accent" role="heading">
            {group.title}
          </Text>
          <Row isWrapping align="flex-start" gap={14}>
            {group.facts.map((fact) => (
              <FactCell key={fact.label} fact={fact} absentValueText={absentValueText} />
            ))}
          </Row>
          {group.id === 'cycles' && report.cycleStatistics && <CycleChart report={report} locale={locale} />}
        </Column>
      ))}
    </Card>
  );
}
