import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { type Instant, MILLISECONDS_PER_MINUTE, MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';
import {
  type ContractionError,
  discardDuration,
  endContraction,
  findContractionError,
  getDurationMilliseconds,
} from '@/domain/pregnancy/contraction';
import type { Contraction } from '@/domain/pregnancy/pregnancy';
import { formatTimer } from '@/i18n/formatDuration';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/TodayProvider';
import { type Change, deleteRecord, putRecord } from '@/storage/changes';
import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { useRecord } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { DeleteButton } from '@/ui/forms/DeleteButton';
import { FieldError } from '@/ui/forms/FieldError';
import { InstantField } from '@/ui/forms/PickerFields';
import { StepperRow } from '@/ui/forms/Stepper';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { ListGroup } from '@/ui/ListGroup';
import { Screen } from '@/ui/screen/Screen';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';

import { ContractionPreview } from './ContractionPreview';

const STEP_MILLISECONDS = 5 * MILLISECONDS_PER_SECOND;
const MAXIMUM_DURATION_MILLISECONDS = 5 * MILLISECONDS_PER_MINUTE;

const ERROR_MESSAGES: Record<ContractionError, MessageDescriptor> = {
  endsInFuture: msg`This would end in the future. Choose an earlier time.`,
  overlapsAnother: msg`This overlaps another contraction. Change the time or the length.`,
};

export function ContractionScreen({ route }: ScreenProps<'Contraction'>): ReactElement {
  // The form keeps its record while the screen closes after a deletion.
  const [contraction] = useState(useRecord('contractions', route.params.contractionId));
  return contraction ? <ContractionForm contraction={contraction} /> : <UnavailableScreen />;
}

function ContractionForm({ contraction }: { contraction: Contraction }): ReactElement {
  const { t, i18n } = useLingui();
  const { clock } = useServices();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const contractions = usePregnancyEntries('contractions', contraction.pregnancyId);
  const [draft, setDraft] = useState(contraction);
  const [error, setError] = useState<ContractionError | null>(null);
  const closeScreen = useDiscardGuard(
    draft.startedAt !== contraction.startedAt || draft.endedAt !== contraction.endedAt,
  );
  const durationMilliseconds = getDurationMilliseconds(draft);

  function updateDraft(startedAt: Instant, duration: number | null): void {
    const moved = { ...draft, startedAt };
    setDraft(duration === null ? discardDuration(moved) : endContraction(moved, startedAt + duration));
    setError(null);
  }

  async function commitChange(change: Change, undoMessage: string): Promise<void> {
    if (await saveChanges([change], { undoMessage })) {
      closeScreen();
    }
  }

  async function saveDraft(): Promise<void> {
    const draftError = findContractionError(draft, contractions, clock.getNow());
    setError(draftError);
    if (!draftError) {
      await commitChange(putRecord('contractions', draft), t`Contraction saved`);
    }
  }

  return (
    <Screen
      title={t`Contraction`}
      glow="period"
      footer={
        <>
          {error && <FieldError message={i18n._(ERROR_MESSAGES[error])} />}
          <Button label={t`Save`} onPress={saveDraft} />
        </>
      }
    >
      <ContractionPreview draft={draft} contractions={contractions} />
      <InstantField
        label={t`Began`}
        value={draft.startedAt}
        maximumDate={today}
        onChange={(startedAt) => updateDraft(startedAt, durationMilliseconds)}
      />
      <ListGroup>
        {durationMilliseconds !== null && (
          <StepperRow
            label={t({ message: 'Length', context: 'duration of a contraction' })}
            value={durationMilliseconds}
            valueText={formatTimer(durationMilliseconds)}
            minimum={STEP_MILLISECONDS}
            maximum={MAXIMUM_DURATION_MILLISECONDS}
            step={STEP_MILLISECONDS}
            onChange={(duration) => updateDraft(draft.startedAt, Math.min(duration, MAXIMUM_DURATION_MILLISECONDS))}
          />
        )}
        <SwitchRow
          title={t`I don’t know how long it lasted`}
          subtitle={t`Its start still counts.`}
          isOn={durationMilliseconds === null}
          onChange={(isUnknown) =>
            updateDraft(
              draft.startedAt,
              isUnknown ? null : (getDurationMilliseconds(contraction) ?? MILLISECONDS_PER_MINUTE),
            )
          }
        />
      </ListGroup>
      <DeleteButton
        label={t`Delete`}
        onPress={() => commitChange(deleteRecord('contractions', contraction.id), t`Contraction deleted`)}
      />
    </Screen>
  );
}
