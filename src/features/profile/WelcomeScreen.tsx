import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import Plane from 'lucide-react-native/icons/plane';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import { joinLabels } from '@/i18n/joinLabels';
import { Button } from '@/ui/Button';
import { useOptionPicker } from '@/ui/dialogs/useOptionPicker';
import { IconList } from '@/ui/IconList';
import { MoonOverHills } from '@/ui/illustrations/MoonOverHills';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

import { useLanguagePicker } from './useLanguagePicker';

const COMPACT_ILLUSTRATION_WIDTH = 190;

export function WelcomeScreen(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const pickOption = useOptionPicker();
  const isCompact = useIsCompact();
  const { languageName, pickLanguage } = useLanguagePicker();

  async function pickDataSource(): Promise<void> {
    const routeName = await pickOption({
      title: t`Restore or import my data`,
      options: [
        {
          value: 'Restore',
          label: t`Restore a backup`,
          description: t`An encrypted file that this app made`,
          icon: ArchiveRestore,
        },
        {
          value: 'Import',
          label: t`Import from another app`,
          description: t`Clue, Flo, Apple Health, drip or a spreadsheet`,
          icon: Download,
          tone: 'fertile',
        },
      ],
    });
    if (routeName !== undefined) {
      navigation.navigate(routeName);
    }
  }

  return (
    <Screen
      footer={
        <>
          <Button label={t`Get started`} onPress={() => navigation.navigate('Onboarding', { stepIndex: 0 })} />
          <Button label={t`Restore or import my data`} variant="text" onPress={pickDataSource} />
        </>
      }
    >
      <Row justify="flex-end">
        <Button
          label={languageName}
          spokenLabel={joinLabels(t`Language`, languageName)}
          icon={Languages}
          trailingIcon={ChevronDown}
          variant="outline"
          size="small"
          onPress={pickLanguage}
        />
      </Row>
      <MoonOverHills maximumWidth={isCompact ? COMPACT_ILLUSTRATION_WIDTH : undefined} />
      <Column align="center" gap={16} style={{ marginTop: 8 }}>
        <Text
          variant="title"
          role="heading"
          align="center"
          style={!isCompact && { fontSize: 34, lineHeight: 40, maxWidth: 290 }}
        >{t`Your cycle stays on your phone`}</Text>
        <IconList
          items={[
            { icon: UserRoundX, text: t`No account, ever` },
            { icon: Lock, text: t`Encrypted on this phone` },
            { icon: Plane, text: t`Works without a connection` },
          ]}
        />
      </Column>
    </Screen>
  );
}
