import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type Diaper, DIAPER_TYPES } from '@/domain/baby/baby';
import { findDiaperError } from '@/domain/baby/entryValidation';
import { DiaperIllustration } from '@/features/baby/DiaperIllustration';
import { DIAPER_TYPE_LABELS } from '@/i18n/babyLabels';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { Card } from '@/ui/Card';
import { InstantField } from '@/ui/forms/PickerFields';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { Column } from '@/ui/layout';

import { EntryForm } from './EntryForm';
import { useEntryDateLimits } from './useEntryDateLimits';
import { useEntryDraft } from './useEntryDraft';

export function DiaperFormScreen({ route }: ScreenProps<'DiaperForm'>): ReactElement {
  const { t, i18n } = useLingui();
  const dateLimits = useEntryDateLimits(route.params.babyId);
  const draft = useEntryDraft(
    'diapers',
    route.params,
    ({ storedEntry, id, babyId, now }): Diaper => storedEntry ?? { id, babyId, type: 'wet', changedAt: now },
  );
  const { entry: diaper, setEntry: setDiaper } = draft;
  return (
    <EntryForm
      title={t`Diaper`}
      tone="fertile"
      draft={draft}
      notePlaceholder={t`Color, a rash, or anything unusual`}
      findError={findDiaperError}
    >
      <Card gap={16}>
        <Column align="center">
          <DiaperIllustration type={diaper.type} size={168} />
        </Column>
        <SegmentedControl
          label={t`Diaper`}
          options={DIAPER_TYPES.map((value) => ({ value, label: i18n._(DIAPER_TYPE_LABELS[value]) }))}
          value={diaper.type}
          onChange={(type) => setDiaper({ ...diaper, type })}
        />
      </Card>
      <InstantField
        label={t`Date`}
        value={diaper.changedAt}
        onChange={(changedAt) => setDiaper({ ...diaper, changedAt })}
        {...dateLimits}
      />
    </EntryForm>
  );
}
