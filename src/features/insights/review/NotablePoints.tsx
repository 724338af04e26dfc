import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Ruler from 'lucide-react-native/icons/ruler';
import TestTube from 'lucide-react-native/icons/test-tube';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import type { NotablePoint } from '@/domain/review/listNotablePoints';
import { getDayCountMessage, OVULATION_EVIDENCE_MESSAGES } from '@/i18n/cycleLabels';
import type { IconComponent } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import type { Tone } from '@/ui/theme/palette';

type PointDescription = { icon: IconComponent; tone?: Tone; title: MessageDescriptor; subtitle: MessageDescriptor };

const TYPICAL_CYCLE_MESSAGE = msg`Most adult cycles last 24 to 38 days.`;
const STILL_TYPICAL_MESSAGE = msg`It is still in the typical range.`;

function describePoint(point: NotablePoint): PointDescription {
  switch (point.type) {
    case 'shortCycle':
      return { icon: Ruler, title: msg`A short cycle`, subtitle: TYPICAL_CYCLE_MESSAGE };
    case 'longCycle':
      return { icon: Ruler, title: msg`A long cycle`, subtitle: TYPICAL_CYCLE_MESSAGE };
    case 'shortestRecentCycle':
      return { icon: Ruler, title: msg`Shorter than the six cycles before it`, subtitle: STILL_TYPICAL_MESSAGE };
    case 'longestRecentCycle':
      return { icon: Ruler, title: msg`Longer than the six cycles before it`, subtitle: STILL_TYPICAL_MESSAGE };
    case 'longPeriod':
      return {
        icon: Droplet,
        tone: 'period',
        title: msg`Bleeding for more than 8 days`,
        subtitle: msg`That is longer than most periods.`,
      };
    case 'heavyFlow':
      return { icon: Droplets, tone: 'period', title: msg`Heavy flow`, subtitle: getDayCountMessage(point.dayCount) };
    case 'severePain':
      return { icon: Zap, tone: 'warning', title: msg`Severe pain`, subtitle: getDayCountMessage(point.dayCount) };
    case 'intermenstrualBleeding':
      return {
        icon: Droplet,
        tone: 'period',
        title: msg`Bleeding between periods`,
        subtitle: getDayCountMessage(point.dayCount),
      };
    case 'ovulation': {
      const { cycleDay, evidence } = point;
      return {
        icon: evidence === 'temperature' ? Thermometer : TestTube,
        tone: 'fertile',
        title: msg`Ovulation around day ${cycleDay}`,
        subtitle: OVULATION_EVIDENCE_MESSAGES[evidence],
      };
    }
  }
}

export function NotablePoints({ points }: { points: readonly NotablePoint[] }): ReactElement {
  const { t, i18n } = useLingui();
  return (
    <Section title={t`Notable points`}>
      <ListGroup>
        {points.map((point) => {
          const { title, subtitle, ...appearance } = describePoint(point);
          return <ListRow key={point.type} title={i18n._(title)} subtitle={i18n._(subtitle)} {...appearance} />;
        })}
        {points.length === 0 && (
          <ListRow
            icon={CircleCheck}
            tone="neutral"
            title={t`Nothing stood out`}
            subtitle={t`Based on what is logged for this cycle.`}
          />
        )}
      </ListGroup>
    </Section>
  );
}
