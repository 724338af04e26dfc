import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';

import { getDueDate } from '@/domain/pregnancy/gestation';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { useFormats } from '@/i18n/LocaleProvider';
import { formatBabyCount } from '@/i18n/pregnancyLabels';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

export function OngoingPregnancyRows({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  return (
    <ListGroup>
      <ListRow
        icon={CalendarDays}
        title={t`Correct the dates`}
        subtitle={`${formatDate(getDueDate(pregnancy), 'longWithYear')} · ${formatBabyCount(i18n, pregnancy.babyCount)}`}
        onPress={() => navigation.navigate('PregnancySetup')}
      />
      <ListRow
        icon={Leaf}
        tone="neutral"
        title={t`This pregnancy has ended`}
        subtitle={t`After a birth, or for any other reason`}
        onPress={() => navigation.navigate('EndPregnancy')}
      />
    </ListGroup>
  );
}
