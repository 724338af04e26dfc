import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import type { Baby } from '@/domain/baby/baby';
import { useLatestReading } from '@/features/baby/growth/useLatestReading';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';

import { CareTile } from './CareTile';

export function GrowthTile({ baby }: { baby: Baby }): ReactElement {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  const navigation = useNavigation();
  const reading = useLatestReading(baby, 'weightGrams');
  return (
    <CareTile
      title={t`Growth`}
      caption={reading ? joinLabels(reading.valueText, formatDate(reading.date, 'short')) : t`No weight yet`}
      actionLabel={t`Growth`}
      icon={Ruler}
      actionIcon={ChevronRight}
      tone="period"
      onPress={() => navigation.navigate('Growth', { babyId: baby.id })}
    />
  );
}
