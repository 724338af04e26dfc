import { useLingui } from '@lingui/react/macro';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import { getFetalSize } from '@/domain/pregnancy/fetalSize';
import { useFormats } from '@/i18n/LocaleProvider';
import { Tag } from '@/ui/Tag';

export function SizeTags({ completedWeeks }: { completedWeeks: number }): ReactElement | null {
  const { t } = useLingui();
  const { formatLength, formatWeight } = useFormats();
  const size = getFetalSize(completedWeeks);
  if (!size) {
    return null;
  }
  const length = formatLength(size.lengthMillimeters);
  return (
    <>
      <Tag
        icon={Ruler}
        label={size.lengthType === 'crownRump' ? t`${length} head to bottom` : t`${length} head to heel`}
      />
      {size.weightGrams !== null && <Tag icon={Weight} label={formatWeight(size.weightGrams)} />}
    </>
  );
}
