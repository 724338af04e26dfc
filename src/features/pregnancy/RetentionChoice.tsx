import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { ChoiceList } from '@/ui/forms/ChoiceList';
import type { Option } from '@/ui/forms/option';
import { Section } from '@/ui/Section';

export type Retention = 'keep' | 'hide' | 'delete';

type RetentionChoiceProps = { value: Retention; onChange: (retention: Retention) => void };

export function RetentionChoice(props: RetentionChoiceProps): ReactElement {
  const { t } = useLingui();
  const title = t`Its dates, notes and photos`;
  const options: Option<Retention>[] = [
    { value: 'keep', icon: Archive, label: t`Keep them`, description: t`In Settings, under Pregnancies` },
    { value: 'hide', icon: EyeOff, label: t`Hide them`, description: t`Out of sight until you ask to see them` },
    {
      value: 'delete',
      icon: Trash2,
      tone: 'neutral',
      label: t`Delete them`,
      description: t`You can also do this later`,
    },
  ];
  return (
    <Section title={title}>
      <ChoiceList label={title} options={options} {...props} />
    </Section>
  );
}
