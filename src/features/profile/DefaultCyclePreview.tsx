import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildDefaultRing } from '@/domain/cycle/buildWheel';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { useToday } from '@/services/TodayProvider';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useProfile } from '@/storage/readHooks';
import { CycleLegend } from '@/ui/charts/CycleLegend';
import { CycleRing } from '@/ui/charts/CycleRing';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

const RING_SIZE = 224;
const COMPACT_RING_SIZE = 160;

/** The cycle that the profile's lengths describe. Screen readers get the same values from the steppers. */
export function DefaultCyclePreview(): ReactElement {
  const { i18n } = useLingui();
  const profile = useProfile();
  const { fertileWindowHiddenReason } = useCycleAnalysis();
  const isCompact = useIsCompact();
  const ring = buildDefaultRing({ ...profile, fertileWindowHiddenReason }, useToday());
  const dayTypes = ring.segments.map(({ type }) => type);
  const size = isCompact ? COMPACT_RING_SIZE : RING_SIZE;
  return (
    <Column gap={4}>
      <View aria-hidden style={{ width: size, height: size, alignSelf: 'center' }}>
        <CycleRing ring={ring} />
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Text variant={isCompact ? 'heading' : 'title'} allowFontScaling={false}>
            {i18n._(getDayCountMessage(ring.dayCount))}
          </Text>
        </Column>
      </View>
      <CycleLegend hasFertileWindow={dayTypes.includes('fertile')} hasLutealPhase={dayTypes.includes('luteal')} />
    </Column>
  );
}
