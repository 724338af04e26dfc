import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import BabyIcon from 'lucide-react-native/icons/baby';
import Moon from 'lucide-react-native/icons/moon';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import type { Baby } from '@/domain/baby/baby';
import { formatBabyAge, getBabyName } from '@/i18n/babyLabels';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useToday } from '@/services/TodayProvider';
import { useRecords } from '@/storage/readHooks';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconTile } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

import { ReportedBirthCard } from './ReportedBirthCard';

function BabyCard({ baby }: { baby: Baby }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const name = getBabyName(i18n, baby);
  const babyId = baby.id;
  return (
    <ListGroup>
      <Row style={{ paddingVertical: 14 }}>
        <IconTile icon={BabyIcon} size={56} />
        <Column gap={0} isFlexible>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatBabyAge(i18n, baby, today)}
          </Text>
        </Column>
        <IconButton
          label={t`Edit profile: ${name}`}
          icon={Pencil}
          variant="soft"
          onPress={() => navigation.navigate('BabyProfile', { babyId })}
        />
      </Row>
      <ListRow
        icon={NotebookText}
        tone="warning"
        title={t`Feeds, diapers and sleep`}
        onPress={() => navigation.navigate('CareLog', { babyId, category: 'feeds' })}
      />
      <ListRow icon={Ruler} tone="period" title={t`Growth`} onPress={() => navigation.navigate('Growth', { babyId })} />
    </ListGroup>
  );
}

export function BabiesScreen({ navigation }: ScreenProps<'Babies'>): ReactElement {
  const { t } = useLingui();
  const babies = useRecords('babies');
  return (
    <Screen
      title={t`Baby profiles`}
      glow="accent"
      footer={
        <Button
          label={t`Add a profile`}
          icon={Plus}
          variant="soft"
          onPress={() => navigation.navigate('BabyProfile')}
        />
      }
    >
      {babies.length === 0 && (
        <EmptyState
          icon={Moon}
          title={t`A profile is optional`}
          message={t`With one, you can log feeds, diapers, sleep and growth.`}
        />
      )}
      {babies.map((baby) => (
        <BabyCard key={baby.id} baby={baby} />
      ))}
      <ReportedBirthCard />
    </Screen>
  );
}
