import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/ListRow';

/** Unless `isPregnant`, the wording mentions neither a pregnancy nor a baby, so it also suits a loss. */
export function WarningSignsLink({ isPregnant }: { isPregnant: boolean }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Phone}
      tone="warning"
      title={t`When to call right away`}
      subtitle={isPregnant ? t`Bleeding, fluid, pain, less movement` : t`Heavy bleeding, fever, severe pain`}
      onPress={() => navigation.navigate('WarningSigns')}
    />
  );
}
