import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import type { DayLog, Flow } from '@/domain/dayLog/dayLog';
import type { Formats } from '@/i18n/createFormats';
import { getSymptomLabel, MOOD_LABELS, MUCUS_LABELS, TEST_RESULT_LABELS } from '@/i18n/dayLogLabels';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormats } from '@/i18n/LocaleProvider';
import { Row } from '@/ui/layout';
import { Tag, type TagProps } from '@/ui/Tag';
import { Text } from '@/ui/Text';

import { getSymptomIcon, MOOD_ICONS } from './dayLogIcons';

const FLOW_SUMMARIES: Record<Flow, MessageDescriptor> = {
  none: msg`No bleeding`,
  spotting: msg`Spotting`,
  unspecified: msg`Bleeding`,
  light: msg`Light flow`,
  medium: msg`Medium flow`,
  heavy: msg`Heavy flow`,
};

type OptionalTag = TagProps | false | undefined;

function listWellbeingTags(i18n: I18n, dayLog: DayLog): OptionalTag[] {
  const { flow, mood, symptoms = [], pain, energy, sleepQuality, hotFlashCount } = dayLog;
  const medication = joinDetails(dayLog.medicationName, dayLog.medicationDose);
  return [
    flow && { label: i18n._(FLOW_SUMMARIES[flow]), icon: Droplet, tone: flow === 'none' ? 'neutral' : 'period' },
    mood && { label: i18n._(MOOD_LABELS[mood]), icon: MOOD_ICONS[mood], tone: 'fertile' },
    ...symptoms.map((symptom): TagProps => ({
      label: getSymptomLabel(i18n, symptom),
      icon: getSymptomIcon(symptom),
      tone: 'warning',
    })),
    pain !== undefined && { label: i18n._(msg`Pain ${pain} of 10`), icon: Zap, tone: 'warning' },
    hotFlashCount !== undefined && {
      label: i18n._(msg({ message: plural(hotFlashCount, { one: '# hot flash', other: '# hot flashes' }) })),
      icon: Flame,
      tone: 'period',
    },
    energy !== undefined && { label: i18n._(msg`Energy ${energy} of 5`), icon: BatteryMedium },
    sleepQuality !== undefined && { label: i18n._(msg`Sleep ${sleepQuality} of 5`), icon: Moon },
    medication !== undefined && { label: medication, icon: Pill },
    dayLog.tookHormoneTherapy && { label: i18n._(msg`Hormone therapy`), icon: Pill },
  ];
}

function listFertilityTags(i18n: I18n, { formatTemperature }: Formats, dayLog: DayLog): OptionalTag[] {
  const { temperatureMillicelsius } = dayLog;
  const mucus = dayLog.mucus && i18n._(MUCUS_LABELS[dayLog.mucus]);
  const ovulationResult = dayLog.ovulationTest && i18n._(TEST_RESULT_LABELS[dayLog.ovulationTest]);
  const pregnancyResult = dayLog.pregnancyTest && i18n._(TEST_RESULT_LABELS[dayLog.pregnancyTest]);
  return [
    temperatureMillicelsius !== undefined && { label: formatTemperature(temperatureMillicelsius), icon: Thermometer },
    mucus !== undefined && { label: i18n._(msg`Mucus: ${mucus}`), icon: Droplets, tone: 'fertile' },
    ovulationResult !== undefined && {
      label: i18n._(msg`Ovulation test: ${ovulationResult}`),
      icon: TestTube,
      tone: 'fertile',
    },
    pregnancyResult !== undefined && { label: i18n._(msg`Pregnancy test: ${pregnancyResult}`), icon: TestTube },
    dayLog.hadIntercourse && { label: i18n._(msg`Intercourse`), icon: Heart, tone: 'period' },
  ];
}

/** Everything logged on one day, as tags followed by the note. */
export function DayLogSummary({ dayLog }: { dayLog: DayLog }): ReactElement {
  const { i18n } = useLingui();
  const formats = useFormats();
  const tags = [...listWellbeingTags(i18n, dayLog), ...listFertilityTags(i18n, formats, dayLog)];
  return (
    <>
      {tags.some(Boolean) && (
        <Row isWrapping gap={8}>
          {tags.map((tag, index) => tag && <Tag key={index} {...tag} />)}
        </Row>
      )}
      {dayLog.note !== undefined && (
        <Text color="textMuted" numberOfLines={4}>
          {dayLog.note}
        </Text>
      )}
    </>
  );
}
