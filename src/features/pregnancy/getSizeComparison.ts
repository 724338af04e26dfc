import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { SizePictureName } from './SizePicture';

type SizeComparison = { firstWeekNumber: number; pictureName: SizePictureName; title: MessageDescriptor };

const SIZE_COMPARISONS: SizeComparison[] = [
  { firstWeekNumber: 1, pictureName: 'crescent-moon', title: msg`Counting starts before conception` },
  { firstWeekNumber: 3, pictureName: 'sparkles', title: msg`Too small to see on a scan` },
  { firstWeekNumber: 5, pictureName: 'seedling', title: msg`Like a tiny seed` },
  { firstWeekNumber: 7, pictureName: 'sheaf-of-rice', title: msg`About as long as a grain of rice` },
  { firstWeekNumber: 8, pictureName: 'pea-pod', title: msg`About as long as a pea` },
  { firstWeekNumber: 9, pictureName: 'blueberries', title: msg`About as long as a blueberry` },
  { firstWeekNumber: 10, pictureName: 'cherries', title: msg`About as long as a cherry` },
  { firstWeekNumber: 11, pictureName: 'olive', title: msg`About as long as a large olive` },
  { firstWeekNumber: 12, pictureName: 'strawberry', title: msg`About as long as a strawberry` },
  { firstWeekNumber: 13, pictureName: 'lime', title: msg`About as long as a lime` },
  { firstWeekNumber: 14, pictureName: 'kiwi-fruit', title: msg`About as long as a kiwi` },
  { firstWeekNumber: 15, pictureName: 'tangerine', title: msg`About as heavy as a tangerine` },
  { firstWeekNumber: 16, pictureName: 'lemon', title: msg`About as heavy as a lemon` },
  { firstWeekNumber: 17, pictureName: 'peach', title: msg`About as heavy as a peach` },
  { firstWeekNumber: 18, pictureName: 'pear', title: msg`About as heavy as a pear` },
  { firstWeekNumber: 19, pictureName: 'avocado', title: msg`About as heavy as an avocado` },
  { firstWeekNumber: 20, pictureName: 'red-apple', title: msg`About as heavy as a large apple` },
  { firstWeekNumber: 21, pictureName: 'ear-of-corn', title: msg`About as heavy as an ear of corn` },
  { firstWeekNumber: 22, pictureName: 'cucumber', title: msg`About as heavy as a long cucumber` },
  { firstWeekNumber: 23, pictureName: 'broccoli', title: msg`About as heavy as a head of broccoli` },
  { firstWeekNumber: 24, pictureName: 'mango', title: msg`About as heavy as a large mango` },
  { firstWeekNumber: 25, pictureName: 'grapes', title: msg`About as heavy as a big bunch of grapes` },
  { firstWeekNumber: 26, pictureName: 'coconut', title: msg`About as heavy as a coconut` },
  { firstWeekNumber: 27, pictureName: 'bread', title: msg`About as heavy as a large loaf of bread` },
  { firstWeekNumber: 28, pictureName: 'glass-of-milk', title: msg`About as heavy as a liter of milk` },
  { firstWeekNumber: 29, pictureName: 'leafy-green', title: msg`About as heavy as a napa cabbage` },
  { firstWeekNumber: 30, pictureName: 'duck', title: msg`About as heavy as a wild duck` },
  { firstWeekNumber: 31, pictureName: 'pineapple', title: msg`About as heavy as a pineapple` },
  { firstWeekNumber: 32, pictureName: 'rabbit', title: msg`About as heavy as a wild rabbit` },
  { firstWeekNumber: 33, pictureName: 'melon', title: msg`About as heavy as a honeydew melon` },
  { firstWeekNumber: 34, pictureName: 'chicken', title: msg`About as heavy as a hen` },
  { firstWeekNumber: 35, pictureName: 'owl', title: msg`About as heavy as an eagle owl` },
  { firstWeekNumber: 36, pictureName: 'penguin', title: msg`About as heavy as a small penguin` },
  { firstWeekNumber: 37, pictureName: 'koala', title: msg`About as heavy as a young koala` },
  { firstWeekNumber: 38, pictureName: 'otter', title: msg`About as heavy as a small otter` },
  { firstWeekNumber: 39, pictureName: 'fox', title: msg`About as heavy as a young fox` },
  { firstWeekNumber: 40, pictureName: 'cat', title: msg`About as heavy as a small cat` },
  { firstWeekNumber: 41, pictureName: 'watermelon', title: msg`About as heavy as a small watermelon` },
];

export function getSizeComparison(weekNumber: number): SizeComparison {
  const comparison = SIZE_COMPARISONS.findLast(({ firstWeekNumber }) => firstWeekNumber <= weekNumber);
  if (!comparison) {
    throw new RangeError(`weekNumber must be at least 1; received ${weekNumber}`);
  }
  return comparison;
}
