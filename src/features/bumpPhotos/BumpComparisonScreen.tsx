import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { getDaysBetween, getEarlierDate, getLaterDate } from '@/domain/dates/localDate';
import { getGestationalAge } from '@/domain/pregnancy/gestation';
import { useFormats } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { useRecord } from '@/storage/readHooks';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';
import { Text } from '@/ui/Text';

import { PhotoCaption } from './PhotoCaption';
import { PhotoFrame } from './PhotoFrame';
import { PhotoStepper } from './PhotoStepper';

export function BumpComparisonScreen({ route }: ScreenProps<'BumpComparison'>): ReactElement {
  const { t } = useLingui();
  const { formatDateRange } = useFormats();
  const { pregnancyId } = route.params;
  const pregnancy = useRecord('pregnancies', pregnancyId);
  const photos = usePregnancyEntries('bumpPhotos', pregnancyId);
  const [leftIndex, setLeftIndex] = useState(0);
  const [rightIndex, setRightIndex] = useState(photos.length - 1);
  const leftPhoto = photos[leftIndex];
  const rightPhoto = photos[rightIndex];
  if (!pregnancy || !leftPhoto || !rightPhoto) {
    return <UnavailableScreen />;
  }
  const range = {
    startDate: getEarlierDate(leftPhoto.date, rightPhoto.date),
    endDate: getLaterDate(leftPhoto.date, rightPhoto.date),
  };
  const dayCount = getDaysBetween(range.startDate, range.endDate);
  const panes = [
    { label: t`Left photo`, photo: leftPhoto, index: leftIndex, onChange: setLeftIndex },
    { label: t`Right photo`, photo: rightPhoto, index: rightIndex, onChange: setRightIndex },
  ];
  return (
    <Screen title={t`Side by side`} glow="accent">
      <Column gap={2} style={{ marginVertical: 20 }}>
        <Text
          variant="title"
          align="center"
        >{t`${plural(dayCount, { one: '# day apart', other: '# days apart' })}`}</Text>
        <Text color="textMuted" align="center">
          {formatDateRange(range)}
        </Text>
      </Column>
      <Row gap={8} align="stretch">
        {panes.map(({ photo, ...stepper }) => (
          <Column key={stepper.label} isFlexible>
            <PhotoFrame photoId={photo.id} variant="image" fit="cover" aspectRatio={1 / 2} />
            <PhotoCaption age={getGestationalAge(pregnancy, photo.date)} />
            <PhotoStepper photoCount={photos.length} {...stepper} />
          </Column>
        ))}
      </Row>
    </Screen>
  );
}
