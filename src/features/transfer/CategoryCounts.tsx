import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Activity from 'lucide-react-native/icons/activity';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Heart from 'lucide-react-native/icons/heart';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import TestTube from 'lucide-react-native/icons/test-tube';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import type { LogCategory, RecordSummary } from '@/domain/transfer/summarizeRecords';
import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/theme/palette';

import { type CountItem, CountList } from './CountList';

const CATEGORY_DEFINITIONS: Record<LogCategory, { name: MessageDescriptor; icon: IconComponent; tone: Tone }> = {
  flow: { name: msg`Flow`, icon: Droplet, tone: 'period' },
  symptoms: { name: msg`Symptoms`, icon: Activity, tone: 'warning' },
  mood: { name: msg`Mood`, icon: Smile, tone: 'fertile' },
  energy: { name: msg`Energy`, icon: Zap, tone: 'warning' },
  medication: { name: msg`Medication`, icon: Pill, tone: 'accent' },
  temperature: { name: msg`Temperature`, icon: Thermometer, tone: 'accent' },
  mucus: { name: msg`Cervical mucus`, icon: Droplets, tone: 'fertile' },
  tests: { name: msg`Tests`, icon: TestTube, tone: 'fertile' },
  intercourse: { name: msg`Intercourse`, icon: Heart, tone: 'period' },
  notes: { name: msg`Notes`, icon: NotebookPen, tone: 'accent' },
};

/** The number of days that have each kind of value. */
export function CategoryCounts({ summary }: { summary: RecordSummary }): ReactElement {
  const { t, i18n } = useLingui();
  const { categories, excludedCycleCount } = summary;
  const items = categories.map(({ category, dayCount }): CountItem => {
    const { name, icon, tone } = CATEGORY_DEFINITIONS[category];
    return { name: i18n._(name), count: dayCount, icon, tone };
  });
  return (
    <CountList
      items={[...items, { name: t`Cycles not counted`, count: excludedCycleCount, icon: CircleSlash, tone: 'neutral' }]}
    />
  );
}
