import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ThemeAccess } from '@/domain/premium/themeAccess';
import type { ThemeId } from '@/domain/premium/themeSettings';
import { formatDuration } from '@/i18n/formatDuration';

export const THEME_NAMES: Record<ThemeId, MessageDescriptor> = {
  linen: msg({ message: 'Linen', context: 'theme' }),
  sage: msg({ message: 'Sage', context: 'theme' }),
  ocean: msg({ message: 'Ocean', context: 'theme' }),
  apricot: msg({ message: 'Apricot', context: 'theme' }),
  midnight: msg({ message: 'Midnight', context: 'theme' }),
  ink: msg({ message: 'Ink', context: 'theme' }),
  rose: msg({ message: 'Rose', context: 'theme' }),
  lagoon: msg({ message: 'Lagoon', context: 'theme' }),
  honey: msg({ message: 'Honey', context: 'theme' }),
  olive: msg({ message: 'Olive', context: 'theme' }),
  clay: msg({ message: 'Clay', context: 'theme' }),
  lavender: msg({ message: 'Lavender', context: 'theme' }),
  porcelain: msg({ message: 'Porcelain', context: 'theme' }),
  fig: msg({ message: 'Fig', context: 'theme' }),
  dune: msg({ message: 'Dune', context: 'theme' }),
};

/** Undefined for a theme that the user owns. */
export function describeThemeAccess(i18n: I18n, access: ThemeAccess): string | undefined {
  switch (access.status) {
    case 'owned':
      return undefined;
    case 'trialAvailable':
      return i18n._(msg`Included in Premium`);
    case 'trialExpired':
      return i18n._(msg`Free trial ended`);
    case 'trialRunning': {
      const duration = formatDuration(i18n, access.remainingMilliseconds);
      return i18n._(msg`Free trial: ${duration} left`);
    }
  }
}
