import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { type Baby, GROWTH_INDICATORS, type GrowthMeasurement } from '@/domain/baby/baby';
import { formatAge } from '@/i18n/babyLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useCardStyle } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { RowContent } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { SECTION_GAP } from '@/ui/theme/metrics';
import { Touchable } from '@/ui/Touchable';
import { useIsCompact } from '@/ui/useIsCompact';

import { describeReading, type GrowthReading } from './describeReading';

function ReadingColumn({ reading }: { reading: GrowthReading }): ReactElement {
  return (
    <Column gap={0} style={{ flexGrow: 1, minWidth: '29%' }}>
      <Text variant="caption" color="textMuted">
        {reading.label}
      </Text>
      <Text variant="heading">{reading.valueText}</Text>
      {reading.percentileText !== undefined && (
        <Text variant="footnote" color="fertile">
          {reading.percentileText}
        </Text>
      )}
    </Column>
  );
}

function ReadingRow({ reading }: { reading: GrowthReading }): ReactElement {
  return (
    <Row isWrapping gap={8} style={{ rowGap: 0 }}>
      <Text variant="caption" color="textMuted" style={{ minWidth: '22%' }}>
        {reading.label}
      </Text>
      <Text variant="label" style={{ flexGrow: 1 }}>
        {reading.valueText}
      </Text>
      {reading.percentileText !== undefined && (
        <Text variant="footnote" color="fertile">
          {reading.percentileText}
        </Text>
      )}
    </Row>
  );
}

export function MeasurementCard({ baby, measurement }: { baby: Baby; measurement: GrowthMeasurement }): ReactElement {
  const { i18n } = useLingui();
  const formats = useFormats();
  const navigation = useNavigation();
  const cardStyle = useCardStyle();
  const isCompact = useIsCompact();
  const dateText = formats.formatDate(measurement.date, 'shortWithYear');
  const ageText = formatAge(i18n, baby.birthDate, measurement.date);
  const readings = GROWTH_INDICATORS.flatMap(
    (indicator) => describeReading(i18n, formats, { baby, measurement, indicator }) ?? [],
  );
  const readingTexts = readings.flatMap(({ label, valueText, percentileText }) => [label, valueText, percentileText]);
  return (
    <Touchable
      label={joinLabels(dateText, ageText, ...readingTexts, measurement.note)}
      onPress={() => navigation.navigate('MeasurementForm', { babyId: baby.id, entryId: measurement.id })}
      style={[cardStyle, { gap: 10, marginBottom: SECTION_GAP }]}
    >
      <Row gap={6}>
        <RowContent title={dateText} value={ageText} subtitle={measurement.note} />
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
      {isCompact ? (
        <Column gap={4}>
          {readings.map((reading) => (
            <ReadingRow key={reading.label} reading={reading} />
          ))}
        </Column>
      ) : (
        <Row isWrapping align="flex-start" gap={6}>
          {readings.map((reading) => (
            <ReadingColumn key={reading.label} reading={reading} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}
