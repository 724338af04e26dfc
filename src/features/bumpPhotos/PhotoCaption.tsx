import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { GestationalAge } from '@/domain/pregnancy/gestation';
import { formatGestationalAge, formatWeekNumber } from '@/i18n/pregnancyLabels';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function PhotoCaption({ age }: { age: GestationalAge }): ReactElement {
  const { i18n } = useLingui();
  return (
    <Column gap={0} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="heading" align="center">
        {formatWeekNumber(i18n, age.weekNumber)}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {formatGestationalAge(i18n, age)}
      </Text>
    </Column>
  );
}
