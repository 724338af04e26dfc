import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { DAYS_PER_WEEK } from '@/domain/dates/localDate';
import { SCAN_WEEK_LIMITS } from '@/domain/pregnancy/dating';
import { StepperRow } from '@/ui/forms/Stepper';
import { ListGroup } from '@/ui/ListGroup';

type ScanAgeFieldsProps = { scanAgeDays: number; onChange: (scanAgeDays: number) => void };

export function ScanAgeFields({ scanAgeDays, onChange }: ScanAgeFieldsProps): ReactElement {
  const { t } = useLingui();
  const weeks = Math.floor(scanAgeDays / DAYS_PER_WEEK);
  const days = scanAgeDays % DAYS_PER_WEEK;
  return (
    <ListGroup>
      <StepperRow
        label={t`Full weeks at the scan`}
        value={weeks}
        valueText={String(weeks)}
        {...SCAN_WEEK_LIMITS}
        onChange={(value) => onChange(value * DAYS_PER_WEEK + days)}
      />
      <StepperRow
        label={t`Plus days`}
        value={days}
        valueText={`+${days}`}
        minimum={0}
        maximum={DAYS_PER_WEEK - 1}
        onChange={(value) => onChange(weeks * DAYS_PER_WEEK + value)}
      />
    </ListGroup>
  );
}
