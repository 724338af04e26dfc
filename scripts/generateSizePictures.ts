// Copies the pictures that the app uses from Fluent Emoji (MIT, Microsoft).
import { writeFileSync } from 'node:fs';

import { icons as iconSet } from '@iconify-json/fluent-emoji-flat';

const OUTPUT_PATH = 'src/features/pregnancy/sizePictures.json';

const PICTURE_NAMES = [
  'crescent-moon',
  'sparkles',
  'seedling',
  'sheaf-of-rice',
  'pea-pod',
  'blueberries',
  'cherries',
  'olive',
  'strawberry',
  'lime',
  'kiwi-fruit',
  'tangerine',
  'lemon',
  'peach',
  'pear',
  'avocado',
  'red-apple',
  'ear-of-corn',
  'cucumber',
  'broccoli',
  'mango',
  'grapes',
  'coconut',
  'bread',
  'glass-of-milk',
  'leafy-green',
  'duck',
  'pineapple',
  'rabbit',
  'melon',
  'chicken',
  'owl',
  'penguin',
  'koala',
  'otter',
  'fox',
  'cat',
  'watermelon',
];

function renderSvg(pictureName: string): string {
  const icon = iconSet.icons[pictureName];
  if (!icon) {
    throw new RangeError(`pictureName must be an icon of ${iconSet.prefix}; received ${pictureName}`);
  }
  return `<svg viewBox="0 0 ${iconSet.width} ${iconSet.height}">${icon.body}</svg>`;
}

const svgByName = Object.fromEntries(PICTURE_NAMES.map((pictureName) => [pictureName, renderSvg(pictureName)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(svgByName, null, 2)}\n`);
