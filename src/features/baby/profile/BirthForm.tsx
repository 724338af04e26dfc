import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { Baby } from '@/domain/baby/baby';
import type { LocalDate } from '@/domain/dates/localDate';
import { BABY_COUNTS } from '@/domain/pregnancy/pregnancy';
import { useServices } from '@/services/ServicesContext';
import { deleteRecord, patchSettings } from '@/storage/changes';
import { useStore } from '@/storage/StoreProvider';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { LabeledControl } from '@/ui/forms/LabeledControl';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

import { type BabyDraft, BabyFields, BirthDateField } from './BabyFields';
import { listEntryDeletions } from './listEntryDeletions';
import { putBabies } from './putBabies';
import { resolveBabyName } from './resolveBabyName';

type BirthFormProps = {
  title?: string;
  header?: ReactNode;
  /** `babies` are stored profiles that this form replaces. */
  initialValues: { birthDate?: LocalDate; babyCount?: number; babies?: readonly Baby[] };
  onChange?: () => void;
  onSaved: () => void;
};

/** Saves a birth, its baby profiles if any, and postpartum mode in one transaction. */
export function BirthForm({ title, header, initialValues, onChange, onSaved }: BirthFormProps): ReactElement {
  const { t, i18n } = useLingui();
  const { randomSource } = useServices();
  const store = useStore();
  const saveChanges = useSaveChanges();
  const [birthDate, setBirthDate] = useState(initialValues.birthDate);
  const [babyCount, setBabyCount] = useState(initialValues.babyCount || 1);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // Babies with equal birth dates are ordered by id, so sorted ids preserve the order of the form.
  const [drafts, setDrafts] = useState<BabyDraft[]>(() =>
    BABY_COUNTS.map(() => randomSource.createId())
      .sort()
      .map((id, index) => initialValues.babies?.[index] ?? { id, name: '' }),
  );
  const visibleDrafts = drafts.slice(0, babyCount);

  function updateBirthDate(date: LocalDate): void {
    setBirthDate(date);
    onChange?.();
  }

  function updateDraft(newDraft: BabyDraft): void {
    setDrafts(drafts.map((draft) => (draft.id === newDraft.id ? newDraft : draft)));
    onChange?.();
  }

  async function saveBirth(babies: Baby[]): Promise<void> {
    // An earlier save of this form can have stored more babies. A baby with entries is never deleted here.
    const unusedDrafts = drafts.slice(babies.length).filter(({ id }) => listEntryDeletions(store, id).length === 0);
    const isSaved = await saveChanges([
      ...putBabies(store, babies),
      ...unusedDrafts.map(({ id }) => deleteRecord('babies', id)),
      patchSettings('profile', {
        mode: 'postpartum',
        ...(babies.length === 0 && birthDate && { reportedBirthDate: birthDate }),
      }),
    ]);
    if (isSaved) {
      onSaved();
    }
  }

  async function saveProfiles(): Promise<void> {
    setIsSubmitted(true);
    if (birthDate !== undefined) {
      await saveBirth(
        visibleDrafts.map((draft, index) => ({
          ...draft,
          birthDate,
          name: resolveBabyName(i18n, draft.name, index + 1, babyCount),
        })),
      );
    }
  }

  return (
    <Screen
      title={title}
      header={header}
      glow="accent"
      footer={
        <>
          <Button label={t`Continue`} onPress={saveProfiles} />
          <Button label={t`Continue without a baby profile`} variant="text" onPress={() => saveBirth([])} />
        </>
      }
    >
      <PageTitle
        title={t`When was the birth?`}
        description={t`A baby profile is optional. Without one, you follow only your own recovery.`}
      />
      <Card>
        <BirthDateField value={birthDate} isSubmitted={isSubmitted} onChange={updateBirthDate} />
        <LabeledControl label={t`Baby profiles`}>
          <SegmentedControl
            label={t`Baby profiles`}
            options={BABY_COUNTS.map((value) => ({ value, label: String(value) }))}
            value={babyCount}
            onChange={setBabyCount}
          />
        </LabeledControl>
      </Card>
      {visibleDrafts.map((draft, index) => (
        <Card
          key={draft.id}
          title={babyCount > 1 ? resolveBabyName(i18n, draft.name, index + 1, babyCount) : undefined}
        >
          <BabyFields baby={draft} onChange={updateDraft} />
        </Card>
      ))}
    </Screen>
  );
}
