import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Leaf from 'lucide-react-native/icons/leaf';
import { type ReactElement, useState } from 'react';

import { hasPregnancyEnded } from '@/domain/pregnancy/pregnancy';
import { useFormats } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { useRecords } from '@/storage/readHooks';
import { EmptyState } from '@/ui/EmptyState';
import { IconEmblem } from '@/ui/illustrations/IconEmblem';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';

import { DueDatePreview } from './DueDatePreview';
import { formatPregnancySpan } from './formatPregnancySpan';
import { OngoingPregnancyRows } from './OngoingPregnancyRows';

export function PregnanciesScreen({ navigation }: ScreenProps<'Pregnancies'>): ReactElement {
  const { t } = useLingui();
  const formats = useFormats();
  const ongoingPregnancy = useOngoingPregnancy();
  const [areHiddenShown, setAreHiddenShown] = useState(false);
  const pastPregnancies = useRecords('pregnancies')
    .filter(hasPregnancyEnded)
    .filter(({ isHidden }) => areHiddenShown || !isHidden)
    .reverse();
  return (
    <Screen title={t`Pregnancies`}>
      {ongoingPregnancy && (
        <>
          <DueDatePreview dating={ongoingPregnancy} />
          <OngoingPregnancyRows pregnancy={ongoingPregnancy} />
        </>
      )}
      {!ongoingPregnancy && pastPregnancies.length === 0 && (
        <EmptyState
          icon={Leaf}
          tone="neutral"
          title={t`Nothing to show here`}
          message={t`To follow a pregnancy, switch the mode on Today.`}
        />
      )}
      {!ongoingPregnancy && pastPregnancies.length > 0 && <IconEmblem icon={Leaf} />}
      {pastPregnancies.length > 0 && (
        <Section title={t`Past pregnancies`}>
          <ListGroup>
            {pastPregnancies.map((pregnancy) => (
              <ListRow
                key={pregnancy.id}
                icon={pregnancy.isHidden ? EyeOff : Archive}
                tone="neutral"
                title={formatPregnancySpan(formats, pregnancy)}
                onPress={() => navigation.navigate('PastPregnancy', { pregnancyId: pregnancy.id })}
              />
            ))}
          </ListGroup>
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
