import { useLingui } from '@lingui/react/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';

import { hasBleedingOrSpotting, isBleedingFlow } from '@/domain/dayLog/dayLog';
import { useBleedingContext } from '@/storage/cycleHooks';
import { BleedingAdvice } from '@/ui/dayLog/BleedingAdvice';
import { FlowTiles } from '@/ui/dayLog/FlowTiles';
import type { DraftFieldsProps } from '@/ui/dayLog/TemperatureFields';
import { ChipGroup } from '@/ui/forms/Chip';
import { Text } from '@/ui/Text';
import { TopicCard } from '@/ui/TopicCard';

export function FlowSection({ draft, onChange }: DraftFieldsProps): ReactElement {
  const { t } = useLingui();
  const bleedingContext = useBleedingContext(draft.date);
  return (
    <TopicCard
      icon={Droplet}
      tone="period"
      title={t`Flow`}
      subtitle={
        draft.flow === 'unspecified' ? t`Marked as a bleeding day. Add how heavy it was, if you like.` : undefined
      }
    >
      <FlowTiles label={t`Flow`} value={draft.flow} onChange={(flow) => onChange({ flow })} />
      {bleedingContext && hasBleedingOrSpotting(draft) && <BleedingAdvice context={bleedingContext} />}
      {!bleedingContext && isBleedingFlow(draft.flow) && (
        <>
          <Text
            variant="caption"
            color="textMuted"
          >{t`Periods are found automatically. You can correct this day:`}</Text>
          <ChipGroup
            label={t`How this day counts`}
            options={[
              { value: 'newPeriod', label: t`New period` },
              { value: 'notPeriod', label: t`Not a period` },
            ]}
            value={draft.periodOverride}
            onChange={(periodOverride) => onChange({ periodOverride })}
          />
        </>
      )}
    </TopicCard>
  );
}
