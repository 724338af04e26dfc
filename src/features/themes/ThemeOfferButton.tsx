import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ThemeId } from '@/domain/premium/themeSettings';
import { startTrial } from '@/domain/premium/themeTrials';
import { useServices } from '@/services/ServicesContext';
import { patchSettings } from '@/storage/changes';
import { useSettings } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';

import { useThemeAccess } from './themeHooks';
import { THEME_NAMES } from './themeLabels';

/** For a theme that the user does not own: its trial, and after that Premium. */
export function ThemeOfferButton({ themeId }: { themeId: ThemeId }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { clock, haptics } = useServices();
  const saveChanges = useSaveChanges();
  const trials = useSettings('themeTrials');
  const { status } = useThemeAccess(themeId);
  const themeName = i18n._(THEME_NAMES[themeId]);

  async function tryTheme(): Promise<void> {
    haptics.playEffect('success');
    await saveChanges([
      patchSettings('themeTrials', startTrial(trials, themeId, clock.getNow())),
      patchSettings('themeSettings', { themeId }),
    ]);
  }

  if (status === 'trialAvailable') {
    return <Button label={t`Try ${themeName} free for 24 hours`} onPress={tryTheme} />;
  }
  return (
    <Button
      label={status === 'trialRunning' ? t`Keep ${themeName} with Premium` : t`Get ${themeName} with Premium`}
      variant={status === 'trialRunning' ? 'soft' : 'filled'}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
