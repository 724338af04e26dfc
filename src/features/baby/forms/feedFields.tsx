import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { BREAST_SIDES, type Feed, VOLUME_MILLILITER_LIMITS } from '@/domain/baby/baby';
import { SIDE_MILLISECOND_LIMITS } from '@/domain/baby/entryValidation';
import { SIDE_DURATION_FIELDS } from '@/domain/baby/feedTimer';
import { listTimedSides } from '@/domain/baby/resolveFeedDraft';
import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { BottleIllustration } from '@/features/baby/BottleIllustration';
import { type DisplayUnit, getVolumeUnit } from '@/features/baby/displayUnits';
import { MilkTypeChips } from '@/features/baby/optionChips';
import { SIDE_LABELS } from '@/i18n/babyLabels';
import { formatDuration } from '@/i18n/formatDuration';
import { useFormats } from '@/i18n/LocaleProvider';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/forms/Chip';
import { LabeledControl } from '@/ui/forms/LabeledControl';
import { Column, Grid } from '@/ui/layout';

import { QuantityField } from './QuantityField';
import { SideDurationDial } from './SideDurationDial';

type FeedFieldsProps = { feed: Feed; onChange: (feed: Feed) => void };

export function BreastFields({ feed, onChange }: FeedFieldsProps): ReactElement {
  const { t, i18n } = useLingui();
  const minuteUnit: DisplayUnit = {
    symbol: t({ message: 'min', context: 'minutes' }),
    factor: MILLISECONDS_PER_MINUTE,
    fractionDigitCount: 0,
    formatQuantity: (milliseconds) => formatDuration(i18n, milliseconds),
  };
  return (
    <Card>
      <SideDurationDial feed={feed} />
      <Grid minimumItemWidth={110} gap={8}>
        {BREAST_SIDES.map((side) => (
          <QuantityField
            key={side}
            label={i18n._(SIDE_LABELS[side])}
            unit={minuteUnit}
            limits={SIDE_MILLISECOND_LIMITS}
            value={feed[SIDE_DURATION_FIELDS[side]]}
            onChange={(milliseconds) => onChange({ ...feed, [SIDE_DURATION_FIELDS[side]]: milliseconds })}
          />
        ))}
      </Grid>
      {listTimedSides(feed).length !== 1 && (
        <LabeledControl label={t`Last side`}>
          <ChipGroup
            label={t`Last side`}
            options={BREAST_SIDES.map((value) => {
              const side = i18n._(SIDE_LABELS[value]);
              return { value, label: side, spokenLabel: t`Last side: ${side}` };
            })}
            value={feed.lastSide}
            onChange={(lastSide) => onChange({ ...feed, lastSide })}
          />
        </LabeledControl>
      )}
    </Card>
  );
}

export function BottleFields({ feed, onChange }: FeedFieldsProps): ReactElement {
  const { t } = useLingui();
  const formats = useFormats();
  return (
    <Card>
      <Column align="center">
        <BottleIllustration volumeMilliliters={feed.volumeMilliliters || 0} />
      </Column>
      <QuantityField
        label={t`Amount`}
        unit={getVolumeUnit(formats)}
        limits={VOLUME_MILLILITER_LIMITS}
        value={feed.volumeMilliliters}
        onChange={(volumeMilliliters) => onChange({ ...feed, volumeMilliliters })}
      />
      <MilkTypeChips value={feed.milkType} onChange={(milkType) => onChange({ ...feed, milkType })} />
    </Card>
  );
}
