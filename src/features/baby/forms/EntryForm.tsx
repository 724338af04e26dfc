import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import BabyIcon from 'lucide-react-native/icons/baby';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { MAXIMUM_ENTRY_NOTE_LENGTH } from '@/domain/baby/baby';
import type { EntryError } from '@/domain/baby/entryValidation';
import type { Instant } from '@/domain/dates/instant';
import type { EntryTableId } from '@/features/baby/babyHooks';
import { getBabyName } from '@/i18n/babyLabels';
import { useServices } from '@/services/ServicesContext';
import { deleteRecord, putRecord } from '@/storage/changes';
import { useRecords } from '@/storage/readHooks';
import type { TableRecord } from '@/storage/tables';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { DeleteButton } from '@/ui/forms/DeleteButton';
import { FieldError } from '@/ui/forms/FieldError';
import { TextField } from '@/ui/forms/TextField';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { Tag } from '@/ui/Tag';
import type { Tone } from '@/ui/theme/palette';

import type { EntryDraft } from './useEntryDraft';

const ERROR_MESSAGES: Record<EntryError, MessageDescriptor> = {
  futureTime: msg`That time is in the future. Check the date and the time.`,
  endBeforeStart: msg`The end is before the start. For a night’s sleep, check both dates.`,
  invalidQuantity: msg`Check the marked number before you save.`,
  noMeasurement: msg`Enter at least one measurement.`,
};

type EntryFormProps<Id extends EntryTableId> = PropsWithChildren<{
  title: string;
  tone: Tone;
  draft: EntryDraft<Id>;
  notePlaceholder?: string;
  findError: (entry: TableRecord<Id>, now: Instant) => EntryError | null;
  /** Receives a valid draft. Resolves to the entry to store, or to null when the user returns to the form. */
  prepareEntry?: (entry: TableRecord<Id>) => Promise<TableRecord<Id> | null>;
}>;

/** The frame of each entry form: the note, validation, saving and deletion. `children` holds the other fields. */
export function EntryForm<Id extends EntryTableId>({
  title,
  tone,
  draft,
  notePlaceholder,
  findError,
  prepareEntry,
  children,
}: EntryFormProps<Id>): ReactElement {
  const { t, i18n } = useLingui();
  const { clock } = useServices();
  const saveChanges = useSaveChanges();
  const { tableId, entry, initialEntry, isNew, setEntry } = draft;
  const babies = useRecords('babies');
  const baby = babies.find(({ id }) => id === entry.babyId);
  const closeScreen = useDiscardGuard(JSON.stringify(entry) !== JSON.stringify(initialEntry));
  const [submittedAt, setSubmittedAt] = useState<Instant | null>(null);
  const error = submittedAt === null ? null : findError(entry, submittedAt);

  async function saveEntry(): Promise<void> {
    const now = clock.getNow();
    setSubmittedAt(now);
    // A number field shows its error once it loses the focus.
    Keyboard.dismiss();
    if (findError(entry, now)) {
      return;
    }
    const preparedEntry = prepareEntry ? await prepareEntry(entry) : entry;
    if (preparedEntry && (await saveChanges([putRecord(tableId, preparedEntry)], { undoMessage: t`Entry saved` }))) {
      closeScreen();
    }
  }

  async function deleteEntry(): Promise<void> {
    if (await saveChanges([deleteRecord(tableId, entry.id)], { undoMessage: t`Entry deleted` })) {
      closeScreen();
    }
  }

  return (
    <Screen
      title={title}
      glow={tone}
      footer={
        <>
          {error && <FieldError message={i18n._(ERROR_MESSAGES[error])} />}
          <Button label={t`Save`} onPress={saveEntry} />
        </>
      }
    >
      {baby && babies.length > 1 && (
        <Row justify="center">
          <Tag icon={BabyIcon} label={getBabyName(i18n, baby)} />
        </Row>
      )}
      {children}
      <TextField
        multiline
        label={t`Note`}
        placeholder={notePlaceholder}
        maxLength={MAXIMUM_ENTRY_NOTE_LENGTH}
        value={entry.note ?? ''}
        onChangeText={(text) => setEntry({ ...entry, note: text.trim() === '' ? undefined : text })}
      />
      {!isNew && <DeleteButton label={t`Delete this entry`} onPress={deleteEntry} />}
    </Screen>
  );
}
