import { useLingui } from '@lingui/react/macro';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayMark } from '@/domain/cycle/buildDayMarks';
import { FERTILE_WINDOW_CAVEAT } from '@/i18n/cycleLabels';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeContext';

import { DAY_MARK_STYLES, getRingStyle } from './dayMarkStyles';

type CalendarLegendProps = { marks: readonly DayMark[]; hasAppointments?: boolean };

/** Explains only the `marks` that are on screen. */
export function CalendarLegend({ marks, hasAppointments }: CalendarLegendProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const visibleStyles = Object.entries(DAY_MARK_STYLES).filter(([mark]) => marks.includes(mark as DayMark));
  return (
    <Column gap={4} style={{ padding: 6 }}>
      <Row isWrapping justify="center" style={{ rowGap: 4 }}>
        {visibleStyles.map(([mark, markStyle]) => (
          <Row key={mark} gap={5}>
            <View
              style={[
                { width: 12, height: 12, borderRadius: 6 },
                markStyle.bandColor && { backgroundColor: colors[markStyle.bandColor] },
                getRingStyle(markStyle, colors),
              ]}
            />
            <Text variant="footnote" color="textMuted">
              {i18n._(markStyle.legendLabel)}
            </Text>
          </Row>
        ))}
        {hasAppointments && (
          <Row gap={5}>
            <Icon icon={Stethoscope} size={13} color="accent" />
            <Text variant="footnote" color="textMuted">{t`Appointment`}</Text>
          </Row>
        )}
      </Row>
      {marks.includes('fertile') && (
        <Text variant="footnote" color="textMuted" align="center">
          {i18n._(FERTILE_WINDOW_CAVEAT)}
        </Text>
      )}
    </Column>
  );
}
