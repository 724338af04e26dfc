import { useLingui } from '@lingui/react/macro';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { type Instant, MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { useNow } from '@/services/useNow';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/forms/Chip';
import type { Option } from '@/ui/forms/option';
import { Notice } from '@/ui/Notice';

export const DEFAULT_LEAD_MINUTES = 120;

type ReminderLeadSectionProps = {
  startsAt: Instant;
  leadMinutes: number | undefined;
  onChange: (leadMinutes: number | undefined) => void;
};

export function ReminderLeadSection({
  startsAt,
  leadMinutes,
  onChange,
}: ReminderLeadSectionProps): ReactElement | null {
  const { t } = useLingui();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  if (startsAt < now) {
    return null;
  }
  const options: Option<number | 'none'>[] = [
    { value: 'none', label: t`No reminder` },
    { value: 30, label: t`30 minutes before` },
    { value: DEFAULT_LEAD_MINUTES, label: t`2 hours before` },
    { value: 1440, label: t`1 day before` },
  ];
  const hasPassed = leadMinutes !== undefined && startsAt - leadMinutes * MILLISECONDS_PER_MINUTE < now;
  return (
    <Card title={t`Reminder`}>
      <ChipGroup
        label={t`Reminder`}
        options={options}
        value={leadMinutes ?? 'none'}
        onChange={(value) => onChange(value === 'none' ? undefined : value)}
      />
      {hasPassed && (
        <Notice
          tone="warning"
          icon={BellOff}
          message={t`That time has already passed, so this reminder won’t arrive.`}
        />
      )}
    </Card>
  );
}
