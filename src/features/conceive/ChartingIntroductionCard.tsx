import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';

import { useToday } from '@/services/TodayProvider';
import { Button, ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { StepList } from '@/ui/StepList';
import { Text } from '@/ui/Text';

import { ChartIllustration } from './chart/ChartIllustration';

export function ChartingIntroductionCard(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Card gap={16}>
      <Text variant="heading" role="heading">{t`Find your own ovulation day`}</Text>
      <ChartIllustration />
      <StepList
        tone="fertile"
        steps={[
          { text: t`Chart your mornings`, detail: t`Measure as soon as you wake, before you get up or drink.` },
          { text: t`Watch for the rise`, detail: t`After 6 readings, 3 higher ones in a row confirm ovulation.` },
          {
            text: t`Get your own timing`,
            detail: t`Predictions then follow your ovulation. Ovulation tests work too.`,
          },
        ]}
      />
      <ButtonRow>
        <Button
          label={t`Temperature`}
          spokenLabel={t`Add a temperature`}
          icon={Thermometer}
          size="small"
          onPress={() => navigation.navigate('TemperatureEntry')}
        />
        <Button
          label={t`Ovulation test`}
          icon={TestTube}
          variant="soft"
          tone="fertile"
          size="small"
          onPress={() => navigation.navigate('OvulationTestForm', { date: today })}
        />
      </ButtonRow>
    </Card>
  );
}
