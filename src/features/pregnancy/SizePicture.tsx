import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import sizePictures from './sizePictures.json';

export type SizePictureName = keyof typeof sizePictures;

export function SizePicture({ name, size }: { name: SizePictureName; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={sizePictures[name]} width={size} height={size} />
    </View>
  );
}
