import { useLingui } from '@lingui/react/macro';

import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@/i18n/languages';
import { useFormats } from '@/i18n/LocaleProvider';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { useOptionPicker } from '@/ui/dialogs/useOptionPicker';

export function useLanguagePicker(): { languageName: string; pickLanguage: () => Promise<void> } {
  const { t } = useLingui();
  const currentLanguage = useFormats().language;
  const pickOption = useOptionPicker();
  const patchProfile = usePatchSettings('profile');

  async function pickLanguage(): Promise<void> {
    const language = await pickOption({ title: t`Language`, options: LANGUAGE_OPTIONS, value: currentLanguage });
    if (language !== undefined) {
      await patchProfile({ language });
    }
  }
  return { languageName: LANGUAGE_NAMES[currentLanguage], pickLanguage };
}
