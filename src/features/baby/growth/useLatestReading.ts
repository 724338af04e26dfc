import { useLingui } from '@lingui/react/macro';

import type { Baby, GrowthIndicator } from '@/domain/baby/baby';
import { useBabyRecords } from '@/features/baby/babyHooks';
import { useFormats } from '@/i18n/LocaleProvider';

import { describeReading, type GrowthReading } from './describeReading';

export function useLatestReading(baby: Baby, indicator: GrowthIndicator): GrowthReading | undefined {
  const { i18n } = useLingui();
  const formats = useFormats();
  const measurement = useBabyRecords('growthMeasurements', baby.id).findLast(
    (candidate) => candidate[indicator] !== undefined,
  );
  return measurement && describeReading(i18n, formats, { baby, measurement, indicator });
}
