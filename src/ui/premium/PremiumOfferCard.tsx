import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Card } from '@/ui/Card';
import { IconList } from '@/ui/IconList';
import { InlineAction } from '@/ui/InlineAction';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { PREMIUM_BENEFITS } from './premiumBenefits';

export function PremiumOfferCard(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  return (
    <Card tone="accent" gap={14} style={{ padding: 20 }}>
      <Column gap={2}>
        <Text variant="heading" role="heading">{t`Premium, once and for good`}</Text>
        <Text color="textMuted">{t`One payment. No subscription.`}</Text>
      </Column>
      <IconList items={PREMIUM_BENEFITS.map(({ icon, title }) => ({ icon, text: i18n._(title) }))} />
      <Row>
        <InlineAction
          label={t`See Premium`}
          trailingIcon={ChevronRight}
          onPress={() => navigation.navigate('Premium')}
        />
      </Row>
    </Card>
  );
}
