import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Blend from 'lucide-react-native/icons/blend';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Heart from 'lucide-react-native/icons/heart';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import Shell from 'lucide-react-native/icons/shell';
import Soup from 'lucide-react-native/icons/soup';

import type { CareCategory, Diaper, Feed } from '@/domain/baby/baby';
import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/theme/palette';

type CategoryDefinition = {
  label: MessageDescriptor;
  addLabel: MessageDescriptor;
  emptyMessage: MessageDescriptor;
  icon: IconComponent;
  tone: Tone;
  formRouteName: 'FeedForm' | 'DiaperForm' | 'SleepForm';
};

export const CATEGORY_DEFINITIONS: Record<CareCategory, CategoryDefinition> = {
  feeds: {
    label: msg`Feeds`,
    addLabel: msg`Add a feed`,
    emptyMessage: msg`Breast, bottle and solids appear here, with totals for each day.`,
    icon: Milk,
    tone: 'warning',
    formRouteName: 'FeedForm',
  },
  diapers: {
    label: msg`Diapers`,
    addLabel: msg`Add a diaper`,
    emptyMessage: msg`Wet and dirty diapers appear here, with totals for each day.`,
    icon: Droplets,
    tone: 'fertile',
    formRouteName: 'DiaperForm',
  },
  sleeps: {
    label: msg`Sleep`,
    addLabel: msg`Add sleep`,
    emptyMessage: msg`Naps and nights appear here, with totals for each day.`,
    icon: Moon,
    tone: 'accent',
    formRouteName: 'SleepForm',
  },
};

export const CARE_CATEGORIES = Object.keys(CATEGORY_DEFINITIONS) as CareCategory[];

export const FEED_TYPE_ICONS: Record<Feed['type'], IconComponent> = { breast: Heart, bottle: Milk, solids: Soup };
export const DIAPER_TYPE_ICONS: Record<Diaper['type'], IconComponent> = { wet: Droplet, dirty: Shell, both: Blend };
