import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/ListRow';

const SUBTITLES = {
  pregnancy: msg`Bleeding, fluid, pain, less movement`,
  infant: msg`For you and for your baby`,
  // Mentions neither a pregnancy nor a baby, so that it also suits a loss.
  recovery: msg`Heavy bleeding, fever, severe pain`,
};

export function WarningSignsLink({ topic }: { topic: keyof typeof SUBTITLES }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Phone}
      tone="warning"
      title={t`When to call right away`}
      subtitle={i18n._(SUBTITLES[topic])}
      onPress={() => navigation.navigate('WarningSigns')}
    />
  );
}
