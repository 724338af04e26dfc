import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { isContractionRunning } from '@/domain/pregnancy/contraction';
import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { ToolTile } from '@/ui/pregnancy/ToolTile';

export function ContractionTile({ pregnancyId }: { pregnancyId: string }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isRunning = usePregnancyEntries('contractions', pregnancyId).some(isContractionRunning);
  return (
    <ToolTile
      title={t`Contractions`}
      caption={isRunning ? t`Timing now` : t`Start timing`}
      icon={Timer}
      tone="period"
      onPress={() => navigation.navigate('ContractionTimer')}
    />
  );
}
