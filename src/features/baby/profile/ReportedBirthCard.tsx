import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/services/TodayProvider';
import { patchSettings } from '@/storage/changes';
import { useProfile } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { DateField } from '@/ui/forms/PickerFields';

/** Corrects or removes the date of a birth that has no baby profile. */
export function ReportedBirthCard(): ReactElement | null {
  const { t } = useLingui();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const { reportedBirthDate } = useProfile();
  if (reportedBirthDate === undefined) {
    return null;
  }

  function saveDate(date: LocalDate | undefined, undoMessage: string): Promise<boolean> {
    return saveChanges([patchSettings('profile', { reportedBirthDate: date })], { undoMessage });
  }

  return (
    <Card title={t`Your recovery`} subtitle={t`Bleeding in the six weeks after this date doesn’t count as a period.`}>
      <DateField
        label={t`Date of the birth`}
        value={reportedBirthDate}
        maximumDate={today}
        onChange={(date) => saveDate(date, t`Date changed`)}
      />
      <Button
        label={t`Remove this date`}
        variant="text"
        tone="period"
        onPress={() => saveDate(undefined, t`Date removed`)}
      />
    </Card>
  );
}
