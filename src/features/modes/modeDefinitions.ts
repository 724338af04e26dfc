import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Baby from 'lucide-react-native/icons/baby';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunset from 'lucide-react-native/icons/sunset';

import type { Mode } from '@/domain/profile/profile';
import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/theme/palette';

type ModeDefinition = {
  name: MessageDescriptor;
  choiceLabel: MessageDescriptor;
  description: MessageDescriptor;
  icon: IconComponent;
  tone: Tone;
};

export const MODE_DEFINITIONS: Record<Mode, ModeDefinition> = {
  cycle: {
    name: msg`Cycle`,
    choiceLabel: msg`Track my cycle`,
    description: msg`Periods, symptoms and birth control`,
    icon: Droplet,
    tone: 'period',
  },
  conceive: {
    name: msg({ message: 'Conceive', comment: 'The short name of the trying-to-conceive mode.' }),
    choiceLabel: msg`Try to conceive`,
    description: msg`Best days, temperature and tests`,
    icon: Sprout,
    tone: 'fertile',
  },
  pregnancy: {
    name: msg`Pregnancy`,
    choiceLabel: msg`Follow my pregnancy`,
    description: msg`Week by week, kicks and contractions`,
    icon: Heart,
    tone: 'warning',
  },
  postpartum: {
    name: msg`Postpartum`,
    choiceLabel: msg`Care for my baby`,
    description: msg`Feeds and sleep, or only your own recovery after birth`,
    icon: Baby,
    tone: 'accent',
  },
  perimenopause: {
    name: msg`Perimenopause`,
    choiceLabel: msg`Track perimenopause`,
    description: msg`Hot flashes, sleep and mood`,
    icon: Sunset,
    tone: 'fertile',
  },
};
