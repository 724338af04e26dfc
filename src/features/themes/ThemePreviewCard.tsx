import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ThemeId } from '@/domain/premium/themeSettings';
import { PHASE_LABELS } from '@/i18n/cycleLabels';
import { Card } from '@/ui/Card';
import { MoonOverHills } from '@/ui/illustrations/MoonOverHills';
import { Column, Row } from '@/ui/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

import { useThemeAccess } from './themeHooks';
import { describeThemeAccess, THEME_NAMES } from './themeLabels';

export function ThemePreviewCard({ themeId }: { themeId: ThemeId }): ReactElement {
  const { t, i18n } = useLingui();
  const access = useThemeAccess(themeId);
  const isCompact = useIsCompact();
  return (
    <Card style={{ padding: 12 }}>
      <Row gap={14}>
        <View style={{ width: isCompact ? 60 : 104 }}>
          <MoonOverHills />
        </View>
        <Column gap={0} isFlexible>
          <Text variant="heading" role="heading">
            {i18n._(THEME_NAMES[themeId])}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeThemeAccess(i18n, access) ?? t`Your current theme`}
          </Text>
          {!isCompact && (
            <Row aria-hidden isWrapping gap={6} style={{ marginTop: 8 }}>
              <Tag tone="period" label={i18n._(PHASE_LABELS.period)} />
              <Tag tone="fertile" label={t`Fertile`} />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
