import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { getLatestEndDate } from '@/domain/pregnancy/dating';
import { getGestationalAge } from '@/domain/pregnancy/gestation';
import { type EndedPregnancy, hasPregnancyEnded } from '@/domain/pregnancy/pregnancy';
import { useFormats } from '@/i18n/LocaleProvider';
import { formatGestationalAge } from '@/i18n/pregnancyLabels';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { patchSettings, putRecord } from '@/storage/changes';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { useRecord, useRecords } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { DateField } from '@/ui/forms/PickerFields';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { Column } from '@/ui/layout';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

import { formatPregnancySpan } from './formatPregnancySpan';
import { PastPregnancyRing } from './PastPregnancyRing';
import { PregnancyEntryRows } from './PregnancyEntryRows';
import { usePregnancyDeletion } from './usePregnancyDeletion';

export function PastPregnancyScreen({ route }: ScreenProps<'PastPregnancy'>): ReactElement {
  const { t } = useLingui();
  const pregnancy = useRecord('pregnancies', route.params.pregnancyId);
  return (
    <Screen title={t`Pregnancy`}>
      {pregnancy && hasPregnancyEnded(pregnancy) && <PastPregnancyDetails pregnancy={pregnancy} />}
    </Screen>
  );
}

function PastPregnancyDetails({ pregnancy }: { pregnancy: EndedPregnancy }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation<ScreenProps<'PastPregnancy'>['navigation']>();
  const formats = useFormats();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const deletePregnancy = usePregnancyDeletion();
  const { gestationalStartDate, endDate } = pregnancy;
  const age = getGestationalAge(pregnancy, endDate);
  const latestEndDate = getLatestEndDate(pregnancy, useRecords('pregnancies'), today);
  const canResume = useOngoingPregnancy() === undefined && latestEndDate === today;

  async function resumePregnancy(): Promise<void> {
    const resumed = { ...pregnancy, endDate: undefined, hasEndedInBirth: undefined, isHidden: undefined };
    const changes = [putRecord('pregnancies', resumed), patchSettings('profile', { mode: 'pregnancy' })];
    if ((await saveChanges(changes, { undoMessage: t`Pregnancy resumed` })) && navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }

  async function confirmDeletion(): Promise<void> {
    if ((await deletePregnancy(pregnancy)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Column align="center">
        <PastPregnancyRing weekCount={age.weekNumber} size={132} />
      </Column>
      <Column gap={2} style={{ marginBottom: 8 }}>
        <Text variant="title" role="heading" align="center">
          {formatPregnancySpan(formats, pregnancy)}
        </Text>
        <Text color="textMuted" align="center">
          {formatGestationalAge(i18n, age)}
        </Text>
      </Column>
      <DateField
        label={t({ message: 'Ended on', context: 'pregnancy' })}
        value={endDate}
        minimumDate={gestationalStartDate}
        maximumDate={latestEndDate}
        onChange={(date) =>
          saveChanges([putRecord('pregnancies', { ...pregnancy, endDate: date })], { undoMessage: t`Date changed` })
        }
      />
      <PregnancyEntryRows pregnancyId={pregnancy.id} />
      <ListGroup>
        <SwitchRow
          icon={EyeOff}
          tone="neutral"
          title={t`Hide from the list`}
          isOn={pregnancy.isHidden === true}
          onChange={(isHidden) => saveChanges([putRecord('pregnancies', { ...pregnancy, isHidden })])}
        />
        {canResume && (
          <ListRow icon={Undo2} tone="neutral" title={t`I marked it as ended by mistake`} onPress={resumePregnancy} />
        )}
        <ListRow icon={Trash2} tone="period" title={t`Delete`} onPress={confirmDeletion} />
      </ListGroup>
    </>
  );
}
