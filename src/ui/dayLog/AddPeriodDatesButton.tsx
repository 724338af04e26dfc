import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';

/** The next step of an empty state that needs more logged periods. */
export function AddPeriodDatesButton(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return <Button label={t`Add period dates`} icon={Droplet} onPress={() => navigation.navigate('EditPeriodDates')} />;
}
