import { useLingui } from '@lingui/react/macro';

import { type Diaper, DIAPER_TYPES } from '@/domain/baby/baby';
import { DIAPER_TYPE_LABELS } from '@/i18n/babyLabels';
import type { Option } from '@/ui/option';

import { CATEGORY_DEFINITIONS, DIAPER_TYPE_ICONS } from './careCategories';

export function useDiaperOptions(): Option<Diaper['type']>[] {
  const { i18n } = useLingui();
  return DIAPER_TYPES.map((value) => ({
    value,
    label: i18n._(DIAPER_TYPE_LABELS[value]),
    icon: DIAPER_TYPE_ICONS[value],
    tone: CATEGORY_DEFINITIONS.diapers.tone,
  }));
}
