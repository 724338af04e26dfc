import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { describeDay } from '@/domain/cycle/describeDay';
import { addDays, type LocalDate } from '@/domain/dates/localDate';
import { isSameYear } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis, useCycleHistory } from '@/storage/cycleHooks';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { SwipeArea } from '@/ui/SwipeArea';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useIsCompact } from '@/ui/useIsCompact';

type DayLogHeaderProps = { date: LocalDate; onSelect: (date: LocalDate) => void };

/** The header does not scroll, so its text scaling is limited to leave room for the form. */
export function DayLogHeader({ date, onSelect }: DayLogHeaderProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatDateTitle } = useFormats();
  const today = useToday();
  const isCompact = useIsCompact();
  const { cycleDay } = describeDay(useCycleAnalysis(), useCycleHistory(), date);
  return (
    <SwipeArea onSwipe={(step) => onSelect(addDays(date, step))}>
      <Row>
        <Column gap={0} isFlexible>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {cycleDay === null ? t`Day log` : t`Cycle day ${cycleDay}`}
          </Text>
          <Text variant={isCompact ? 'heading' : 'title'} role="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatDateTitle(date, isSameYear(date, today) ? 'longWithWeekday' : 'longWithYear')}
          </Text>
        </Column>
        <IconButton label={t`Close`} icon={X} variant="soft" onPress={() => navigation.goBack()} />
      </Row>
    </SwipeArea>
  );
}
