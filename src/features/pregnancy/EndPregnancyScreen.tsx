import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { getLatestEndDate } from '@/domain/pregnancy/dating';
import { getGestationalAge, getTrimester } from '@/domain/pregnancy/gestation';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import type { Mode } from '@/domain/profile/profile';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { patchSettings, putRecord } from '@/storage/changes';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/forms/PickerFields';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';

import { type Retention, RetentionChoice } from './RetentionChoice';
import { usePregnancyDeletion } from './usePregnancyDeletion';

export function EndPregnancyScreen({ route }: ScreenProps<'EndPregnancy'>): ReactElement {
  // The form keeps its pregnancy after the save has ended it.
  const [pregnancy] = useState(useOngoingPregnancy());
  return pregnancy ? (
    <EndPregnancyForm pregnancy={pregnancy} nextMode={route.params?.nextMode ?? 'cycle'} />
  ) : (
    <UnavailableScreen />
  );
}

function EndPregnancyForm({ pregnancy, nextMode }: { pregnancy: Pregnancy; nextMode: Mode }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation<ScreenProps<'EndPregnancy'>['navigation']>();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const deletePregnancy = usePregnancyDeletion();
  const latestEndDate = getLatestEndDate(pregnancy, [], today);
  const [endDate, setEndDate] = useState(latestEndDate);
  const [hasEndedInBirth, setHasEndedInBirth] = useState(false);
  const [retention, setRetention] = useState<Retention>('keep');
  const isBirthOffered = nextMode === 'postpartum' || getTrimester(getGestationalAge(pregnancy, today)) > 1;

  async function endPregnancy(nextRoute: 'Tabs' | 'BabySetup'): Promise<void> {
    const ended = { ...pregnancy, endDate, hasEndedInBirth, isHidden: retention === 'hide' };
    const modeChange = patchSettings('profile', { mode: hasEndedInBirth ? 'postpartum' : nextMode });
    const isSaved = await (retention === 'delete'
      ? deletePregnancy(ended, [modeChange])
      : saveChanges([putRecord('pregnancies', ended), modeChange]));
    if (!isSaved || !navigation.isFocused()) {
      return;
    }
    navigation.popTo('Tabs', { screen: 'Today' });
    if (nextRoute === 'BabySetup') {
      navigation.navigate('BabySetup', { birthDate: endDate, babyCount: pregnancy.babyCount });
    }
  }

  async function discardPregnancy(): Promise<void> {
    const isDeleted = await deletePregnancy(pregnancy, [patchSettings('profile', { mode: nextMode })]);
    if (isDeleted && navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }

  const birthActions = (
    <>
      <Button label={t`Save and add a baby profile`} variant="soft" onPress={() => endPregnancy('BabySetup')} />
      <Button label={t`Save without a profile`} variant="soft" onPress={() => endPregnancy('Tabs')} />
    </>
  );
  return (
    <Screen
      title={t`Pregnancy`}
      footer={hasEndedInBirth ? birthActions : <Button label={t`Save`} onPress={() => endPregnancy('Tabs')} />}
    >
      <PageTitle
        title={t`This pregnancy has ended`}
        description={t`You don’t need to give a reason. Week texts and pregnancy reminders stop as soon as you save.`}
      />
      <DateField
        label={t({ message: 'Ended on', context: 'pregnancy' })}
        value={endDate}
        minimumDate={pregnancy.gestationalStartDate}
        maximumDate={latestEndDate}
        onChange={setEndDate}
      />
      {isBirthOffered && (
        <SwitchRow
          title={t`I gave birth`}
          subtitle={t`Bleeding in the next six weeks won’t count as a period.`}
          isOn={hasEndedInBirth}
          onChange={setHasEndedInBirth}
        />
      )}
      <RetentionChoice value={retention} onChange={setRetention} />
      <Button label={t`I set this up by mistake`} variant="text" size="small" onPress={discardPregnancy} />
    </Screen>
  );
}
