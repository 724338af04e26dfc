import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';
import { Card } from '@/ui/Card';
import { IconList } from '@/ui/IconList';
import { Text } from '@/ui/Text';

/** Describes every case of `AnalyticsEvent`. */
export function AnalyticsDetails(): ReactElement {
  const { t } = useLingui();
  const { analytics } = useServices();
  return (
    <Card title={t`Sent while statistics are on`}>
      <IconList
        tone="fertile"
        items={[
          { icon: Check, text: t`That a tab or the Premium screen was opened` },
          { icon: Check, text: t`That Premium was bought or calendar sync turned on` },
          { icon: Check, text: t`A random ID, replaced when you switch this off` },
        ]}
      />
      <Text variant="label" role="heading">{t`Never sent`}</Text>
      <IconList tone="period" items={[{ icon: X, text: t`Anything you log, your mode, or any date or time` }]} />
      <Text variant="caption" color="textMuted">
        {analytics.hasEndpoint
          ? t`Like any website, the server sees your IP address and when the app connects.`
          : t`This version of the app has no statistics server, so nothing is sent.`}
      </Text>
    </Card>
  );
}
