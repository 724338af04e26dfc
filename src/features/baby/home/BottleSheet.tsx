import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { type Feed, VOLUME_MILLILITER_LIMITS } from '@/domain/baby/baby';
import { MILLILITERS_PER_FLUID_OUNCE } from '@/domain/units/measures';
import { BottleIllustration } from '@/features/baby/BottleIllustration';
import { MilkTypeChips } from '@/features/baby/optionChips';
import { useFormats } from '@/i18n/LocaleProvider';
import { Button } from '@/ui/Button';
import { Stepper } from '@/ui/forms/Stepper';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/screen/Sheet';

const DEFAULT_VOLUME_MILLILITERS = 60;
const STEP_MILLILITERS = { milliliter: 10, fluidOunce: MILLILITERS_PER_FLUID_OUNCE / 2 };

export type BottleContents = Pick<Feed, 'volumeMilliliters' | 'milkType'>;

type BottleSheetProps = { initialContents: BottleContents | undefined; onSubmit: (contents: BottleContents) => void };

export function BottleSheet({ initialContents, onSubmit }: BottleSheetProps): ReactElement {
  const { t } = useLingui();
  const { formatVolume, volumeUnit } = useFormats();
  const [volumeMilliliters, setVolumeMilliliters] = useState(
    initialContents?.volumeMilliliters ?? DEFAULT_VOLUME_MILLILITERS,
  );
  const [milkType, setMilkType] = useState(initialContents?.milkType);
  const stepMilliliters = STEP_MILLILITERS[volumeUnit];
  return (
    <Sheet title={t`Log a bottle`}>
      <Column align="center">
        <BottleIllustration volumeMilliliters={volumeMilliliters} />
        <MilkTypeChips value={milkType} onChange={setMilkType} />
      </Column>
      {/* The stepper counts whole steps, so that rounding ounces to milliliters does not accumulate. */}
      <Stepper
        label={t`Amount`}
        value={Math.round(volumeMilliliters / stepMilliliters)}
        valueText={formatVolume(volumeMilliliters)}
        minimum={1}
        maximum={Math.floor(VOLUME_MILLILITER_LIMITS.maximum / stepMilliliters)}
        onChange={(stepCount) => setVolumeMilliliters(Math.round(stepCount * stepMilliliters))}
      />
      <Button label={t`Save`} onPress={() => onSubmit({ volumeMilliliters, milkType })} />
    </Sheet>
  );
}
