import { useLingui } from '@lingui/react/macro';
import BabyIcon from 'lucide-react-native/icons/baby';
import { type ReactElement, useState } from 'react';

import { findLatestBirth } from '@/domain/baby/findLatestBirth';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useServices } from '@/services/ServicesContext';
import { useCycleHistory } from '@/storage/cycleHooks';
import { useStore } from '@/storage/StoreProvider';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useDiscardGuard } from '@/ui/dialogs/useDiscardGuard';
import { DeleteButton } from '@/ui/forms/DeleteButton';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { IconEmblem } from '@/ui/illustrations/IconEmblem';
import { Screen } from '@/ui/screen/Screen';

import { type BabyDraft, BabyFields, BirthDateField } from './BabyFields';
import { putBabies } from './putBabies';
import { resolveBabyName } from './resolveBabyName';
import { useBabyDeletion } from './useBabyDeletion';

export function BabyProfileScreen({ route }: ScreenProps<'BabyProfile'>): ReactElement {
  const { t, i18n } = useLingui();
  const { randomSource } = useServices();
  const saveChanges = useSaveChanges();
  const deleteBaby = useBabyDeletion();
  const store = useStore();
  const history = useCycleHistory();
  const { babies } = history;
  const latestBirth = findLatestBirth(history);
  const suggestedBirthDate = latestBirth?.babies.length === 0 ? latestBirth.date : undefined;
  const [storedBaby] = useState(babies.find(({ id }) => id === route.params?.babyId));
  const [initialDraft] = useState<BabyDraft>(() => storedBaby ?? { id: randomSource.createId(), name: '' });
  const [draft, setDraft] = useState(initialDraft);
  const [initialBirthDate] = useState(storedBaby?.birthDate ?? suggestedBirthDate);
  const [birthDate, setBirthDate] = useState(initialBirthDate);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const closeScreen = useDiscardGuard(draft !== initialDraft || birthDate !== initialBirthDate);

  async function saveProfile(): Promise<void> {
    setIsSubmitted(true);
    if (birthDate === undefined) {
      return;
    }
    const babyIds = [...new Set([...babies.map(({ id }) => id), draft.id])];
    const name = resolveBabyName(i18n, draft.name, babyIds.indexOf(draft.id) + 1, babyIds.length);
    if (await saveChanges(putBabies(store, [{ ...draft, name, birthDate }]), { undoMessage: t`Profile saved` })) {
      closeScreen();
    }
  }

  async function deleteProfile(): Promise<void> {
    if (storedBaby && (await deleteBaby(storedBaby))) {
      closeScreen();
    }
  }

  return (
    <Screen title={t`Baby profile`} glow="accent" footer={<Button label={t`Save`} onPress={saveProfile} />}>
      <IconEmblem icon={BabyIcon} />
      <Card>
        <BirthDateField value={birthDate} isSubmitted={isSubmitted} onChange={setBirthDate} />
        <BabyFields baby={draft} onChange={setDraft} />
      </Card>
      <SwitchRow
        title={t`Show the breastfeeding timer`}
        isOn={!draft.isBreastTimerHidden}
        onChange={(isShown) => setDraft({ ...draft, isBreastTimerHidden: !isShown })}
      />
      {storedBaby && <DeleteButton label={t`Delete this profile`} onPress={deleteProfile} />}
    </Screen>
  );
}
