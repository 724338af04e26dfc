import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import BabyIcon from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';

import { getBabyName } from '@/i18n/babyLabels';
import { joinDetails } from '@/i18n/joinDetails';
import { useProfile, useRecords } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';

export function BabySettingsRow(): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const babies = useRecords('babies');
  const { mode, reportedBirthDate } = useProfile();
  if (babies.length === 0 && mode !== 'postpartum' && reportedBirthDate === undefined) {
    return null;
  }
  return (
    <ListRow
      icon={BabyIcon}
      title={t`Baby profiles`}
      subtitle={joinDetails(...babies.map((baby) => getBabyName(i18n, baby)))}
      onPress={() => navigation.navigate('Babies')}
    />
  );
}
