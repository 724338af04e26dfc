import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Palette from 'lucide-react-native/icons/palette';

import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/theme/palette';

export const PREMIUM_BENEFITS: readonly { icon: IconComponent; tone: Tone; title: MessageDescriptor }[] = [
  { icon: CalendarRange, tone: 'period', title: msg`Full cycle reviews and 12 months ahead` },
  { icon: ChartSpline, tone: 'fertile', title: msg`Advanced insights` },
  { icon: FileText, tone: 'accent', title: msg`A PDF report for your doctor` },
  { icon: Palette, tone: 'warning', title: msg`All 14 themes` },
  { icon: EyeOff, tone: 'neutral', title: msg`No ads` },
];
