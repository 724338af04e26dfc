import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Diaper, DIAPER_TYPES } from '@/domain/baby/baby';
import { DiaperIllustration } from '@/features/baby/DiaperIllustration';
import { DIAPER_TYPE_LABELS } from '@/i18n/babyLabels';
import { useCardStyle } from '@/ui/Card';
import { Grid } from '@/ui/layout';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsCompact } from '@/ui/useIsCompact';

export function DiaperSheet({ onSubmit }: { onSubmit: (type: Diaper['type']) => void }): ReactElement {
  const { t, i18n } = useLingui();
  const cardStyle = useCardStyle();
  const isCompact = useIsCompact();
  return (
    <Sheet title={t`Log a diaper`}>
      <Grid minimumItemWidth={84} gap={8}>
        {DIAPER_TYPES.map((type) => {
          const label = i18n._(DIAPER_TYPE_LABELS[type]);
          return (
            <Touchable key={type} label={label} onPress={() => onSubmit(type)} style={[cardStyle, styles.button]}>
              <DiaperIllustration type={type} size={isCompact ? 72 : 88} />
              <Text variant="label" align="center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Grid>
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, alignItems: 'center', gap: 10, paddingHorizontal: 4 } });
