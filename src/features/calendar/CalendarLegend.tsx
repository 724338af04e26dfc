import { useLingui } from '@lingui/react/macro';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayMark } from '@/domain/cycle/buildDayMarks';
import { FERTILE_WINDOW_CAVEAT } from '@/i18n/cycleLabels';
import { LegendItem } from '@/ui/charts/LegendItem';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';

import { DAY_MARK_STYLES, getRingStyle } from './dayMarkStyles';

const MAXIMUM_SINGLE_ROW_ITEM_COUNT = 4;

type CalendarLegendProps = { marks: readonly DayMark[]; hasAppointments?: boolean };

/** Explains only the `marks` that are on screen. */
export function CalendarLegend({ marks, hasAppointments }: CalendarLegendProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const visibleStyles = Object.entries(DAY_MARK_STYLES).filter(([mark]) => marks.includes(mark as DayMark));
  const items = visibleStyles.map(([mark, markStyle]) => (
    <LegendItem
      key={mark}
      label={i18n._(markStyle.legendLabel)}
      marker={
        <View
          style={[
            { width: 12, height: 12, borderRadius: 6 },
            markStyle.bandColor && { backgroundColor: colors[markStyle.bandColor] },
            mark === 'fertile' && { backgroundColor: colors.fertile, opacity: 0.4 },
            getRingStyle(markStyle, colors),
          ]}
        />
      }
    />
  ));
  if (hasAppointments) {
    items.push(
      <LegendItem
        key="appointment"
        label={t`Appointment`}
        marker={<Icon icon={Stethoscope} size={13} color="accent" />}
      />,
    );
  }
  const middleIndex = Math.ceil(items.length / 2);
  const rows =
    items.length > MAXIMUM_SINGLE_ROW_ITEM_COUNT ? [items.slice(0, middleIndex), items.slice(middleIndex)] : [items];
  return (
    <Column gap={6} style={{ padding: 6, paddingTop: 10 }}>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} isWrapping justify="center" style={{ rowGap: 4 }}>
          {row}
        </Row>
      ))}
      {marks.includes('fertile') && (
        <Text variant="footnote" color="textMuted" align="center">
          {i18n._(FERTILE_WINDOW_CAVEAT)}
        </Text>
      )}
    </Column>
  );
}
