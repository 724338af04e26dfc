import { useLingui } from '@lingui/react/macro';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { useOngoingPregnancy } from '@/storage/pregnancyHooks';
import { useProfile } from '@/storage/readHooks';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/Icon';
import { IconList } from '@/ui/IconList';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';
import { TONES } from '@/ui/theme/palette';

import { MaternityUnitActions } from './MaternityUnitActions';
import { useWarningSignGroups } from './useWarningSignGroups';

export function WarningSignsScreen(): ReactElement {
  const { t } = useLingui();
  const pregnancy = useOngoingPregnancy();
  const isPregnant = useProfile().mode === 'pregnancy' || pregnancy !== undefined;
  const groups = useWarningSignGroups(isPregnant);
  return (
    <Screen title={t`Warning signs`} footer={pregnancy && <MaternityUnitActions pregnancy={pregnancy} />}>
      <PageTitle
        title={t`When to call right away`}
        description={
          isPregnant
            ? t`Call at any hour, and say how many weeks along you are.`
            : t`These signs matter for a year after any pregnancy, however it ended. Mention it when you call.`
        }
      />
      {groups.map(({ title, tone, items }) => (
        <Card key={title} gap={14}>
          <Row>
            <IconTile icon={tone === 'period' ? Siren : Phone} tone={tone} />
            <Text variant="heading" role="heading" color={TONES[tone].strong}>
              {title}
            </Text>
          </Row>
          <IconList items={items} tone={tone} />
        </Card>
      ))}
      <Notice message={t`No list covers everything. If something feels wrong, call.`} />
    </Screen>
  );
}
