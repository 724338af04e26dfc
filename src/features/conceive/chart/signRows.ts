import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Heart from 'lucide-react-native/icons/heart';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';

import type { DayLog, Flow, MucusType } from '@/domain/dayLog/dayLog';
import type { IconComponent } from '@/ui/Icon';
import type { ColorRole } from '@/ui/theme/palette';

// A stroke of zero length is not drawn, so the lowest level keeps a small length and appears as a dot.
const DOT_LENGTH = 0.01;
const FLOW_LENGTHS: Record<Exclude<Flow, 'none'>, number> = {
  spotting: DOT_LENGTH,
  light: 3,
  unspecified: 7,
  medium: 7,
  heavy: 11,
};
const MUCUS_LENGTHS: Record<MucusType, number> = { dry: DOT_LENGTH, sticky: 3, creamy: 6, watery: 9, eggWhite: 13 };
const TEST_PATHS = { negative: 'm-2 0h4', positive: 'm-3.2 0h6.4m-3.2 -3.2v6.4' };
const HEART_PATH = 'm-1.6 -0.9l1.6 1.8l1.6 -1.8';

type SignRow = {
  label: MessageDescriptor;
  icon: IconComponent;
  color: ColorRole;
  strokeWidth: number;
  /** SVG path commands relative to the center of the day's cell, or null when the sign was not logged. */
  getMarkPath: (dayLog: DayLog) => string | null;
};

function getBarPath(length: number): string {
  return `m0 ${-length / 2}v${length}`;
}

/** The rows below the temperature plot, from top to bottom. */
export const SIGN_ROWS: readonly SignRow[] = [
  {
    label: msg`Bleeding`,
    icon: Droplet,
    color: 'period',
    strokeWidth: 5,
    getMarkPath: ({ flow }) => (flow && flow !== 'none' ? getBarPath(FLOW_LENGTHS[flow]) : null),
  },
  {
    label: msg`Cervical mucus`,
    icon: Droplets,
    color: 'accent',
    strokeWidth: 3.5,
    getMarkPath: ({ mucus }) => (mucus ? getBarPath(MUCUS_LENGTHS[mucus]) : null),
  },
  {
    label: msg`Ovulation test`,
    icon: TestTube,
    color: 'fertile',
    strokeWidth: 1.8,
    getMarkPath: ({ ovulationTest }) => (ovulationTest ? TEST_PATHS[ovulationTest] : null),
  },
  {
    label: msg`Intercourse`,
    icon: Heart,
    color: 'period',
    strokeWidth: 4.4,
    getMarkPath: ({ hadIntercourse }) => (hadIntercourse ? HEART_PATH : null),
  },
];
