import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/Chip';
import { IconList } from '@/ui/IconList';
import { Row } from '@/ui/layout';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

import { ImportLayout } from './ImportLayout';
import { IMPORT_SOURCES, type ImportSource, SOURCE_GUIDES } from './importSources';
import { TransferIllustration } from './TransferIllustration';

function NumberedStep({ stepNumber, text }: { stepNumber: number; text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row accessible align="flex-start">
      <View style={[styles.stepNumber, { backgroundColor: colors.accentSoft }]}>
        <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {stepNumber}
        </Text>
      </View>
      <Text style={styles.stepText}>{text}</Text>
    </Row>
  );
}

export function InstructionsStep({
  isPicking,
  onPickFile,
}: {
  isPicking: boolean;
  onPickFile: () => unknown;
}): ReactElement {
  const { t, i18n } = useLingui();
  const [source, setSource] = useState<ImportSource>('clue');
  return (
    <ImportLayout
      footer={<Button label={t`Choose a file`} icon={FolderOpen} isBusy={isPicking} onPress={onPickFile} />}
    >
      <TransferIllustration direction="import" />
      <PageTitle title={t`Bring your history along`} description={t`Where is it now?`} />
      <ChipGroup
        label={t`Where is it now?`}
        options={IMPORT_SOURCES.map((value) => ({ value, label: i18n._(SOURCE_GUIDES[value].name) }))}
        value={source}
        onChange={(value) => setSource(value ?? source)}
      />
      <Card title={t`How to get the file`}>
        {SOURCE_GUIDES[source].steps.map((step, index) => (
          <NumberedStep key={step.id} stepNumber={index + 1} text={i18n._(step)} />
        ))}
      </Card>
      <IconList
        items={[
          { icon: ShieldCheck, text: t`The file never leaves this phone.` },
          { icon: Eye, text: t`You see a preview before anything is saved.` },
        ]}
      />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  stepNumber: { width: 26, height: 26, borderRadius: 13, alignItems: 'center', justifyContent: 'center' },
  stepText: { marginTop: 2 },
});
