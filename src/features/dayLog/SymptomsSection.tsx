import { useLingui } from '@lingui/react/macro';
import Activity from 'lucide-react-native/icons/activity';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getLeadingSymptoms, rankSymptoms } from '@/domain/dayLog/rankSymptoms';
import { createCustomSymptom, type Symptom } from '@/domain/dayLog/symptoms';
import { getSymptomLabel } from '@/i18n/dayLogLabels';
import { useProfile, useRecords } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { getSymptomIcon } from '@/ui/dayLog/dayLogIcons';
import type { DraftFieldsProps } from '@/ui/dayLog/TemperatureFields';
import { useDialog } from '@/ui/dialogs/useDialog';
import { Chip } from '@/ui/forms/Chip';
import { InlineAction } from '@/ui/InlineAction';
import { Row } from '@/ui/layout';
import { TopicCard } from '@/ui/TopicCard';

import { CustomSymptomSheet } from './CustomSymptomSheet';

const MOST_USED_SYMPTOM_COUNT = 5;

export function SymptomsSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t, i18n } = useLingui();
  const showDialog = useDialog();
  const dayLogs = useRecords('dayLogs');
  const { mode } = useProfile();
  const [isExpanded, setIsExpanded] = useState(false);
  // Ranked once, so that a save does not reorder the chips while the screen closes.
  const [rankedSymptoms] = useState(() => rankSymptoms(dayLogs, mode));
  const selectedSymptoms = draft.symptoms ?? [];
  const offeredSymptoms = isExpanded
    ? rankedSymptoms
    : [...rankedSymptoms.slice(0, MOST_USED_SYMPTOM_COUNT), ...getLeadingSymptoms(mode)];

  function setSelected(symptom: Symptom, isSelected: boolean): void {
    const otherSymptoms = selectedSymptoms.filter((candidate) => candidate !== symptom);
    onChange({ symptoms: isSelected ? [...otherSymptoms, symptom] : otherSymptoms });
  }

  async function addCustomSymptom(): Promise<void> {
    const name = await showDialog<string>((closeDialog) => <CustomSymptomSheet onSubmit={closeDialog} />);
    if (name !== undefined) {
      const existingSymptom = [...rankedSymptoms, ...selectedSymptoms].find(
        (symptom) => getSymptomLabel(i18n, symptom).toLowerCase() === name.toLowerCase(),
      );
      setSelected(existingSymptom ?? createCustomSymptom(name), true);
    }
  }

  return (
    <TopicCard
      icon={Activity}
      title={t`Symptoms`}
      accessory={
        <InlineAction label={isExpanded ? t`Show fewer` : t`Show all`} onPress={() => setIsExpanded(!isExpanded)} />
      }
    >
      <Row isWrapping gap={6}>
        {[...new Set([...offeredSymptoms, ...selectedSymptoms])].map((symptom) => {
          const isSelected = selectedSymptoms.includes(symptom);
          return (
            <Chip
              key={symptom}
              isStretched
              label={getSymptomLabel(i18n, symptom)}
              icon={getSymptomIcon(symptom)}
              isSelected={isSelected}
              onPress={() => setSelected(symptom, !isSelected)}
            />
          );
        })}
        <View style={{ flexGrow: 1 }}>
          <Button
            label={t`Add own`}
            spokenLabel={t`Add your own symptom`}
            icon={Plus}
            variant="outline"
            size="small"
            onPress={addCustomSymptom}
          />
        </View>
      </Row>
    </TopicCard>
  );
}
