import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

export function ForecastLinks(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Section title={t`Predictions`}>
      <ListGroup>
        <ListRow
          icon={CalendarRange}
          title={t`Next 12 months`}
          subtitle={t`See what is ahead and plan a trip`}
          onPress={() => navigation.navigate('Forecast')}
        />
        <ListRow
          icon={Target}
          title={t`Track record`}
          subtitle={t`How predictions did on your past cycles`}
          onPress={() => navigation.navigate('TrackRecord')}
        />
      </ListGroup>
    </Section>
  );
}
