import { useLingui } from '@lingui/react/macro';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import type { Language } from '@/domain/profile/profile';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@/i18n/languages';
import { useOptionPicker } from '@/ui/dialogs/useOptionPicker';
import { ListRow } from '@/ui/ListRow';

type LanguageRowProps = { language: Language; onChange: (language: Language) => void };

export function LanguageRow({ language, onChange }: LanguageRowProps): ReactElement {
  const { t } = useLingui();
  const pickOption = useOptionPicker();
  const title = t`Report language`;

  async function pickLanguage(): Promise<void> {
    onChange((await pickOption({ title, options: LANGUAGE_OPTIONS, value: language })) ?? language);
  }
  return (
    <ListRow icon={Languages} tone="warning" title={title} value={LANGUAGE_NAMES[language]} onPress={pickLanguage} />
  );
}
