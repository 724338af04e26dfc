import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { BabyInsights } from '@/features/baby/BabyInsights';
import { ConceiveInsights } from '@/features/conceive/ConceiveInsights';
import { CycleInsights } from '@/features/insights/CycleInsights';
import { PerimenopauseInsights } from '@/features/perimenopause/PerimenopauseInsights';
import { PregnancyInsights } from '@/features/pregnancy/PregnancyInsights';
import { useProfile } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';

export function InsightsScreen(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { mode } = useProfile();
  return (
    <Screen>
      <PageTitle
        overline={t`From your own logs`}
        title={t`Insights`}
        accessory={
          <Button
            label={t`For my doctor`}
            icon={FileText}
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('DoctorReport')}
          />
        }
      />
      {mode === 'conceive' && <ConceiveInsights />}
      {mode === 'pregnancy' && <PregnancyInsights />}
      {mode === 'postpartum' && <BabyInsights />}
      {mode === 'perimenopause' && <PerimenopauseInsights />}
      <CycleInsights />
    </Screen>
  );
}
