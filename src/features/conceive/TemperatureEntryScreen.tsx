import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { type DayLogDraft, getDraftTemperature, isDraftChanged, resolveDraft } from '@/domain/dayLog/dayLogDraft';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { putDayLog } from '@/storage/changes';
import { useRecord } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { TemperatureFields } from '@/ui/dayLog/TemperatureFields';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { RecentReadingsCard } from './RecentReadingsCard';
import { TemperatureReminderRows } from './TemperatureReminderRows';

export function TemperatureEntryScreen(): ReactElement {
  const { t } = useLingui();
  const { formatDateTitle } = useFormats();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const storedDayLog = useRecord('dayLogs', today) ?? { date: today };
  const [editedFields, setEditedFields] = useState<Partial<DayLogDraft>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const draft = { ...storedDayLog, ...editedFields };
  const hasChanges = isDraftChanged(draft, storedDayLog);
  const closeScreen = useDiscardGuard(hasChanges);

  async function saveTemperature(): Promise<void> {
    const result = resolveDraft(draft);
    if (result.status !== 'valid') {
      setIsSubmitted(true);
      return;
    }
    if (await saveChanges([putDayLog(result.dayLog)], { undoMessage: hasChanges ? t`Log saved` : undefined })) {
      closeScreen();
    }
  }

  return (
    <Screen title={t`Temperature`} glow="warning" footer={<Button label={t`Save`} onPress={saveTemperature} />}>
      <PageTitle
        overline={formatDateTitle(today, 'longWithWeekday')}
        title={t`This morning`}
        description={t`Measure as soon as you wake, before you get up or drink.`}
      />
      <TemperatureFields
        isProminent
        draft={draft}
        isSubmitted={isSubmitted}
        onChange={(fields) => setEditedFields({ ...editedFields, ...fields })}
      />
      <RecentReadingsCard todayMillicelsius={getDraftTemperature(draft) ?? undefined} />
      <TemperatureReminderRows />
    </Screen>
  );
}
