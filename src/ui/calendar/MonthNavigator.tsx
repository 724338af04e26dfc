import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import { fromMonthIndex, toMonthIndex } from '@/domain/dates/months';
import { useFormats } from '@/i18n/LocaleProvider';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { SwipeArea } from '@/ui/SwipeArea';
import { Text } from '@/ui/Text';

type MonthNavigatorProps = PropsWithChildren<{
  month: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange: (month: LocalDate) => void;
}>;

/** A card that moves between months by buttons or by swiping. */
export function MonthNavigator({
  month,
  minimumDate,
  maximumDate,
  onChange,
  children,
}: MonthNavigatorProps): ReactElement {
  const { t } = useLingui();
  const { formatDateTitle } = useFormats();
  const monthIndex = toMonthIndex(month);
  const hasPrevious = minimumDate === undefined || monthIndex > toMonthIndex(minimumDate);
  const hasNext = maximumDate === undefined || monthIndex < toMonthIndex(maximumDate);

  function moveMonth(step: -1 | 1): void {
    if (step === 1 ? hasNext : hasPrevious) {
      onChange(fromMonthIndex(monthIndex + step));
    }
  }

  return (
    <Card gap={4} style={{ padding: 10 }}>
      <Row justify="space-between">
        <IconButton
          label={t`Previous month`}
          icon={ChevronLeft}
          isDisabled={!hasPrevious}
          onPress={() => moveMonth(-1)}
        />
        <Text variant="heading" role="heading" align="center" aria-live="polite">
          {formatDateTitle(month, 'monthWithYear')}
        </Text>
        <IconButton label={t`Next month`} icon={ChevronRight} isDisabled={!hasNext} onPress={() => moveMonth(1)} />
      </Row>
      <SwipeArea onSwipe={moveMonth}>{children}</SwipeArea>
    </Card>
  );
}
