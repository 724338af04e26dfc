import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Languages from 'lucide-react-native/icons/languages';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconList } from '@/ui/IconList';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

import { ReportIllustration } from './ReportIllustration';

export function LockedReport(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const footer = (
    <>
      <Text variant="caption" color="textMuted" align="center">{t`Included in Premium`}</Text>
      <Button label={t`See Premium`} onPress={() => navigation.navigate('Premium')} />
    </>
  );
  return (
    <Screen title={t`Report for my doctor`} footer={footer}>
      <ReportIllustration />
      <Column gap={6} style={{ marginVertical: 8 }}>
        <Text variant="title" role="heading" align="center">{t`Bring the facts to your appointment`}</Text>
        <Text color="textMuted" align="center">
          {t`Your last period, cycles, bleeding and pain on one page, with the details behind it.`}
        </Text>
      </Column>
      <Card>
        <IconList
          items={[
            { icon: Languages, text: t`You choose the dates and the language` },
            { icon: EyeOff, text: t`Sex, notes and past pregnancies stay out unless you add them` },
            { icon: Plane, text: t`Works without a connection` },
          ]}
        />
      </Card>
    </Screen>
  );
}
