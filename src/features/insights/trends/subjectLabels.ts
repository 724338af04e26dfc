import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Activity from 'lucide-react-native/icons/activity';
import BatteryLow from 'lucide-react-native/icons/battery-low';

import { isMood, type Subject } from '@/domain/insights/subjects';
import { getSymptomLabel, MOOD_LABELS } from '@/i18n/dayLogLabels';
import { getSymptomIcon, MOOD_ICONS } from '@/ui/dayLog/dayLogIcons';
import type { IconComponent } from '@/ui/Icon';

export function describeSubject(i18n: I18n, subject: Subject): { label: string; icon: IconComponent } {
  if (subject === 'pain') return { label: i18n._(msg`Pain of 4 or more`), icon: Activity };
  if (subject === 'lowEnergy') return { label: i18n._(msg`Low energy`), icon: BatteryLow };
  if (isMood(subject)) return { label: i18n._(MOOD_LABELS[subject]), icon: MOOD_ICONS[subject] };
  return { label: getSymptomLabel(i18n, subject), icon: getSymptomIcon(subject) };
}
