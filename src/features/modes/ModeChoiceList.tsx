import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type Mode, MODES } from '@/domain/profile/profile';
import { useProfile } from '@/storage/readHooks';
import { ChoiceList } from '@/ui/forms/ChoiceList';

import { MODE_DEFINITIONS } from './modeDefinitions';

/** The five modes, with the stored one selected. */
export function ModeChoiceList({ onChange }: { onChange: (mode: Mode) => unknown }): ReactElement {
  const { t, i18n } = useLingui();
  const { mode } = useProfile();
  const options = MODES.map((value) => {
    const { choiceLabel, description, icon, tone } = MODE_DEFINITIONS[value];
    return { value, label: i18n._(choiceLabel), description: i18n._(description), icon, tone };
  });
  return <ChoiceList label={t`Mode`} options={options} value={mode} onChange={onChange} />;
}
