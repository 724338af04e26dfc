import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { getDueDate, getGestationalAge, type PregnancyDating } from '@/domain/pregnancy/gestation';
import { useFormats } from '@/i18n/LocaleProvider';
import { formatGestationalAge } from '@/i18n/pregnancyLabels';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { getSizeComparison } from './getSizeComparison';
import { SizePicture } from './SizePicture';

export function DueDatePreview({ dating }: { dating: PregnancyDating }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDate } = useFormats();
  const age = getGestationalAge(dating, useToday());
  const currentAge = formatGestationalAge(i18n, age);
  return (
    <Card tone="accent">
      <Row aria-live="polite">
        <Column gap={2} isFlexible>
          <Text variant="captionStrong" color="accent">{t`Estimated due date`}</Text>
          <Text variant="heading">{formatDate(getDueDate(dating), 'longWithYear')}</Text>
          <Text variant="caption">{t`Today: ${currentAge}`}</Text>
        </Column>
        <SizePicture name={getSizeComparison(age.weekNumber).pictureName} size={52} />
      </Row>
    </Card>
  );
}
