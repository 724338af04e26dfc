import { useLingui } from '@lingui/react/macro';
import Leaf from 'lucide-react-native/icons/leaf';
import { type ReactElement, useState } from 'react';

import { hasPregnancyEnded } from '@/domain/pregnancy/pregnancy';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { useRecords } from '@/storage/readHooks';
import { EmptyState } from '@/ui/EmptyState';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';

import { DueDatePreview } from './DueDatePreview';
import { OngoingPregnancyRows } from './OngoingPregnancyRows';
import { PastPregnancyCard } from './PastPregnancyCard';

export function PregnanciesScreen(): ReactElement {
  const { t } = useLingui();
  const ongoingPregnancy = useOngoingPregnancy();
  const [areHiddenShown, setAreHiddenShown] = useState(false);
  const pastPregnancies = useRecords('pregnancies')
    .filter(hasPregnancyEnded)
    .filter(({ isHidden }) => areHiddenShown || !isHidden)
    .reverse();
  return (
    <Screen title={t`Pregnancies`} glow="accent">
      {ongoingPregnancy && (
        <Section title={t`Current pregnancy`}>
          <DueDatePreview dating={ongoingPregnancy} />
          <OngoingPregnancyRows pregnancy={ongoingPregnancy} />
        </Section>
      )}
      {!ongoingPregnancy && pastPregnancies.length === 0 && (
        <EmptyState
          icon={Leaf}
          tone="neutral"
          title={t`Nothing to show here`}
          message={t`To follow a pregnancy, switch the mode on Today.`}
        />
      )}
      {pastPregnancies.length > 0 && (
        <Section title={t`Past pregnancies`}>
          {pastPregnancies.map((pregnancy) => (
            <PastPregnancyCard key={pregnancy.id} pregnancy={pregnancy} />
          ))}
        </Section>
      )}
      {/* Always present, so that it does not reveal whether a hidden pregnancy exists. */}
      <SwitchRow
        title={t`Show hidden entries`}
        subtitle={t`If there are any, until you leave this page`}
        isOn={areHiddenShown}
        onChange={setAreHiddenShown}
      />
    </Screen>
  );
}
