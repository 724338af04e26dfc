import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { getGestationalAge } from '@/domain/pregnancy/gestation';
import { formatGestationalAge } from '@/i18n/pregnancyLabels';
import { useToday } from '@/services/TodayProvider';
import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { ListRow } from '@/ui/ListRow';

/** The same for every user without an ongoing pregnancy, so it reveals no past or hidden one. */
export function PregnancySettingsRow(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const pregnancy = useOngoingPregnancy();
  return (
    <ListRow
      icon={Sprout}
      tone="fertile"
      title={t`Pregnancies`}
      subtitle={pregnancy && formatGestationalAge(i18n, getGestationalAge(pregnancy, today))}
      onPress={() => navigation.navigate('Pregnancies')}
    />
  );
}
