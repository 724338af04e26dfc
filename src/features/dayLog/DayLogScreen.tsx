import { useLingui } from '@lingui/react/macro';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';

import { isDayLogEmpty } from '@/domain/dayLog/dayLog';
import { resolveDraft } from '@/domain/dayLog/dayLogDraft';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { putDayLog } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { DeferredContent } from '@/ui/DeferredContent';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { FieldError } from '@/ui/forms/FieldError';
import { Screen } from '@/ui/screen/Screen';

import { DayLogHeader } from './DayLogHeader';
import { DayLogSections } from './DayLogSections';
import { DayStrip } from './DayStrip';
import { useDayLogForm } from './useDayLogForm';

export function DayLogScreen({ route }: ScreenProps<'DayLog'>): ReactElement {
  const { t } = useLingui();
  const saveChanges = useSaveChanges();
  const form = useDayLogForm(route.params.date);
  const closeScreen = useDiscardGuard(form.hasChanges);
  const { draft, isSubmitted } = form;
  const draftStatus = isSubmitted ? resolveDraft(draft).status : 'valid';

  async function saveDayLogs(): Promise<void> {
    const dayLogs = form.validateDrafts();
    const undoMessage = form.hasChanges ? t`Log saved` : undefined;
    if (dayLogs && (await saveChanges(dayLogs.map(putDayLog), { undoMessage }))) {
      closeScreen();
    }
  }

  return (
    <Screen
      header={
        <>
          <DayLogHeader date={draft.date} onSelect={form.selectDate} />
          <DayStrip selectedDate={draft.date} drafts={form.drafts} onSelect={form.selectDate} />
        </>
      }
      footer={
        <>
          {draftStatus === 'invalidTemperature' && <FieldError message={t`Check the temperature before you save.`} />}
          {draftStatus === 'noteTooLong' && <FieldError message={t`Shorten the note before you save.`} />}
          <Button label={t`Save`} onPress={saveDayLogs} />
        </>
      }
    >
      <DayLogSections
        draft={draft}
        isSubmitted={isSubmitted}
        leadingSection={route.params.leadingSection}
        onChange={form.updateDraft}
      />
      <DeferredContent>
        {!isDayLogEmpty(draft) && (
          <Button label={t`Clear this day`} icon={Eraser} variant="text" tone="period" onPress={form.clearDraft} />
        )}
      </DeferredContent>
    </Screen>
  );
}
