import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { Diaper } from '@/domain/baby/baby';
import { findDiaperError } from '@/domain/baby/entryValidation';
import { useDiaperOptions } from '@/features/baby/useDiaperOptions';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { ChoiceList } from '@/ui/ChoiceList';
import { InstantField } from '@/ui/PickerFields';

import { EntryForm } from './EntryForm';
import { useEntryDateLimits } from './useEntryDateLimits';
import { useEntryDraft } from './useEntryDraft';

export function DiaperFormScreen({ route }: ScreenProps<'DiaperForm'>): ReactElement {
  const { t } = useLingui();
  const options = useDiaperOptions();
  const dateLimits = useEntryDateLimits(route.params.babyId);
  const draft = useEntryDraft(
    'diapers',
    route.params,
    ({ storedEntry, id, babyId, now }): Diaper => storedEntry ?? { id, babyId, type: 'wet', changedAt: now },
  );
  const { entry: diaper, setEntry: setDiaper } = draft;
  return (
    <EntryForm title={t`Diaper`} tone="fertile" draft={draft} findError={findDiaperError}>
      <ChoiceList
        label={t`Diaper`}
        options={options}
        value={diaper.type}
        onChange={(type) => setDiaper({ ...diaper, type })}
      />
      <InstantField
        label={t`Date`}
        value={diaper.changedAt}
        onChange={(changedAt) => setDiaper({ ...diaper, changedAt })}
        {...dateLimits}
      />
    </EntryForm>
  );
}
