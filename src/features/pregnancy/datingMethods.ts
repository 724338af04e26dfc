import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Microscope from 'lucide-react-native/icons/microscope';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { DatingError, DatingMethod } from '@/domain/pregnancy/dating';
import type { IconComponent } from '@/ui/Icon';

type DatingMethodText = { name: MessageDescriptor; dateLabel: MessageDescriptor; icon: IconComponent };

export const DATING_METHOD_TEXTS: Record<DatingMethod, DatingMethodText> = {
  lastPeriod: { name: msg`Last period`, dateLabel: msg`First day of your last period`, icon: Droplet },
  dueDate: {
    name: msg({ message: 'Due date', context: 'pregnancy' }),
    dateLabel: msg`The due date you were given`,
    icon: CalendarCheck,
  },
  scan: { name: msg`Ultrasound`, dateLabel: msg`Day of the scan`, icon: ScanLine },
  conception: { name: msg`Conception`, dateLabel: msg`Day of conception or egg retrieval`, icon: Sparkles },
  embryoTransfer: { name: msg`Embryo transfer`, dateLabel: msg`Day of the transfer`, icon: Microscope },
};

export const DATING_ERROR_MESSAGES: Record<DatingError, MessageDescriptor> = {
  dateMissing: msg`Choose a date first.`,
  startsInFuture: msg`With this date, the pregnancy wouldn’t have started yet. Check the month and year.`,
  tooLongAgo: msg`With this date, you’d be past 44 weeks. Check the month and year.`,
  overlapsPastPregnancy: msg`These dates overlap an earlier pregnancy. You can change that one in Settings.`,
};
