import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Bed from 'lucide-react-native/icons/bed';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { IconList } from '@/ui/IconList';
import { IconEmblem } from '@/ui/illustrations/IconEmblem';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';
import { TopicCard } from '@/ui/TopicCard';

const TOPICS = [
  {
    title: msg`How to measure`,
    icon: Thermometer,
    tone: 'accent',
    items: [
      { icon: Bed, text: msg`Measure as soon as you wake, before you get up or drink.` },
      {
        icon: Clock,
        text: msg`Use a thermometer with two decimals, the same way and at about the same time each day.`,
      },
      {
        icon: TrendingUp,
        text: msg`The cover line is the highest of 6 readings. When the next 3 are all at least 0.2 °C (0.36 °F) above it, ovulation has passed.`,
      },
    ],
  },
  {
    title: msg`Timing`,
    icon: Sprout,
    tone: 'fertile',
    items: [
      {
        icon: Heart,
        text: msg`The best days are the two before ovulation and the day itself. Having sex every day or two in the fertile window is enough.`,
      },
      {
        icon: TestTube,
        text: msg`An ovulation test predicts ovulation but can’t confirm it. PCOS and fertility medication can make it misleading.`,
      },
    ],
  },
  {
    title: msg`Folic acid`,
    icon: Leaf,
    tone: 'fertile',
    items: [
      {
        icon: Pill,
        text: msg`The usual advice is 400 micrograms a day, from at least a month before pregnancy until week 12.`,
      },
      {
        icon: Info,
        text: msg`Ask a doctor about a higher dose if you have diabetes, take epilepsy medication or have spina bifida in the family.`,
      },
    ],
  },
  {
    title: msg`When to get help`,
    icon: Stethoscope,
    tone: 'warning',
    items: [
      {
        icon: CalendarClock,
        text: msg`See a doctor after 12 months of trying, after 6 if you are 35 or older, and now if you are over 40.`,
      },
      {
        icon: Info,
        text: msg`Go sooner if your periods are very irregular, absent or very painful, or after two pregnancy losses.`,
      },
      {
        icon: Phone,
        text: msg`If you could be pregnant and have severe or one-sided belly pain, shoulder-tip pain or feel faint, call emergency services.`,
      },
    ],
  },
] as const;

export function ConceiveGuideScreen(): ReactElement {
  const { t, i18n } = useLingui();
  return (
    <Screen title={t`Good to know`}>
      <IconEmblem icon={Sprout} tone="fertile" />
      {TOPICS.map(({ title, icon, tone, items }) => (
        <TopicCard key={title.id} icon={icon} tone={tone} title={i18n._(title)}>
          <IconList tone="neutral" items={items.map((item) => ({ icon: item.icon, text: i18n._(item.text) }))} />
        </TopicCard>
      ))}
      <Text variant="caption" color="textMuted" align="center">{t`General information, not medical advice.`}</Text>
    </Screen>
  );
}
