import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';

import { joinLabels } from '@/i18n/joinLabels';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';

type PhotoStepperProps = PropsWithChildren<{
  /** Distinguishes the spoken labels of two steppers on one screen. */
  label?: string;
  index: number;
  photoCount: number;
  onChange: (index: number) => void;
}>;

export function PhotoStepper({ label, index, photoCount, onChange, children }: PhotoStepperProps): ReactElement {
  const { t } = useLingui();
  return (
    <Row justify="center">
      <IconButton
        label={joinLabels(t`Earlier photo`, label)}
        icon={ChevronLeft}
        variant="soft"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      {children}
      <IconButton
        label={joinLabels(t`Later photo`, label)}
        icon={ChevronRight}
        variant="soft"
        isDisabled={index === photoCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}
