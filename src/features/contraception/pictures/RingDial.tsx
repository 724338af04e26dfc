import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { PackDay } from '@/domain/contraception/packSchedule';
import { Card } from '@/ui/Card';

import { PictureCaption } from './PictureCaption';
import { SegmentDial } from './SegmentDial';
import { usePackDateTexts } from './usePackDateTexts';

export function RingDial({ packDay }: { packDay: PackDay }): ReactElement {
  const { t } = useLingui();
  const { breakDate, restartDate } = usePackDateTexts(packDay);
  const { activeDayCount, breakDayCount, isBreak } = packDay;
  const dayNumber = isBreak ? packDay.dayNumber - activeDayCount : packDay.dayNumber;
  return (
    <Card tone="accent">
      <SegmentDial
        method="ring"
        segmentCount={activeDayCount + breakDayCount}
        activeSegmentCount={activeDayCount}
        currentIndex={packDay.dayNumber - 1}
        figure={t`Day ${dayNumber}`}
        caption={isBreak ? t`of 7 without the ring` : t`of 21 with the ring`}
      />
      <PictureCaption parts={[t`Break from ${breakDate}`, t`New ring on ${restartDate}`]} />
    </Card>
  );
}
