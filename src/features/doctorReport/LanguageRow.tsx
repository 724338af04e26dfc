import { useLingui } from '@lingui/react/macro';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import { type Language, LANGUAGES } from '@/domain/profile/profile';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useOptionPicker } from '@/ui/dialogs/useOptionPicker';
import { ListRow } from '@/ui/ListRow';

type LanguageRowProps = { language: Language; onChange: (language: Language) => void };

export function LanguageRow({ language, onChange }: LanguageRowProps): ReactElement {
  const { t } = useLingui();
  const pickOption = useOptionPicker();
  const title = t`Report language`;

  async function pickLanguage(): Promise<void> {
    const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
    onChange((await pickOption({ title, options, value: language })) ?? language);
  }
  return (
    <ListRow icon={Languages} tone="warning" title={title} value={LANGUAGE_NAMES[language]} onPress={pickLanguage} />
  );
}
