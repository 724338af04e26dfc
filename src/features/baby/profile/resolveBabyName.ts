import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

/** Trims `name`. A blank one becomes "Baby 2" when there are several babies, so that they stay distinguishable. */
export function resolveBabyName(i18n: I18n, name: string, babyNumber: number, babyCount: number): string {
  const trimmedName = name.trim();
  return trimmedName === '' && babyCount > 1 ? i18n._(msg`Baby ${babyNumber}`) : trimmedName;
}
